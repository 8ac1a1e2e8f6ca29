import { useLocalizer } from '../../store/FormatterContext';
import type { ColorName } from '../../theme';
import FittedText from './FittedText';

type Props = { text: string; color?: ColorName };

/** The large figure of a screen, with muted cents. */
export default function HeroAmount({ text, color }: Props) {
  const centsIndex = text.lastIndexOf(useLocalizer().decimalSeparator);
  const splitIndex = centsIndex < 0 ? text.length : centsIndex;
  return (
    <FittedText
      variant="hero"
      color={color}
      text={text.slice(0, splitIndex)}
      suffix={text.slice(splitIndex)}
    />
  );
}
