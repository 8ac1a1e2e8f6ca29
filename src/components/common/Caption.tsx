import type { ComponentProps } from 'react';
import ThemedText from './ThemedText';

export default function Caption(props: ComponentProps<typeof ThemedText>) {
  return <ThemedText variant="caption" color="textSecondary" {...props} />;
}
