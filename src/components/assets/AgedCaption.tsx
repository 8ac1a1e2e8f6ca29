import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { isStale } from '../../domain/prices';
import { describeAge } from '../../i18n/describeAge';
import { useLocalizer } from '../../store/FormatterContext';
import { useNow } from '../../store/NowContext';
import { colors, spacing, typography } from '../../theme';
import Caption from '../common/Caption';

type Props = { text: string; time: Date | null };

/** A caption followed by the age of a price or rate, flagged once it is stale. */
export default function AgedCaption({ text, time }: Props) {
  const { t } = useLocalizer();
  const now = useNow();
  if (!time) return <Caption>{text}</Caption>;
  const isOld = isStale(time, now);
  const spokenAge = t(isOld ? 'age.staleSpoken' : 'age.spoken', {
    age: describeAge(t, time, now, true),
  });
  return (
    <View style={styles.line}>
      <Caption style={styles.text}>{`${text} ·`}</Caption>
      <View style={styles.age}>
        {isOld && <Clock color={colors.caution} size={typography.micro.fontSize} />}
        <Caption aria-label={spokenAge} color={isOld ? 'caution' : 'textSecondary'}>
          {describeAge(t, time, now)}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  text: { flexShrink: 1 },
  age: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
