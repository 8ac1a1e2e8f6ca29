import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateTextEms, typography, type TextVariant } from '../theme';

/** Returns a test of whether a word of `text` needs more than `share` of the screen's width. */
export function useIsTooWide(
  share: number,
): (text: string | undefined, variant: TextVariant) => boolean {
  const maxWidth = (useSafeAreaFrame().width * share) / useWindowDimensions().fontScale;
  return (text = '', variant) =>
    text.split(' ').some(word => estimateTextEms(word) * typography[variant].fontSize > maxWidth);
}
