import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Card from './Card';
import IconTile from './IconTile';
import Introduction from './Introduction';

type Props = { icon: LucideIcon; title: string; message: string; action?: ReactNode };

export default function EmptyCard({ icon, title, message, action }: Props) {
  return (
    <Card style={styles.card}>
      <Introduction picture={<IconTile symbol={icon} isLarge />} title={title} message={message} />
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xl } });
