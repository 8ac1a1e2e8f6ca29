import type { ArchiveDay } from '../../domain/archive';
import { useLocalizer } from '../../store/FormatterContext';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';
import { getGainColor } from '../common/getGainColor';
import Heading from '../common/Heading';

type Props = { day: ArchiveDay };

export default function DayCard({ day }: Props) {
  const { t, formatFullDate, formatMoney, formatGain, formatPercent } = useLocalizer();
  return (
    <Card isHighlighted>
      <Heading
        isInCard
        title={formatFullDate(day.date)}
        detail={t(`archive.sources.${day.source}`)}
      />
      <Columns>
        <Figure label={t('figures.netWorth')} value={formatMoney(day.totalValueUsd)} />
        <Figure
          label={t('figures.pnl')}
          value={formatGain(day.pnlUsd)}
          color={getGainColor(day.pnlUsd)}
        />
      </Columns>
      <Columns>
        <Figure
          label={t('figures.drawdown')}
          value={formatPercent(day.drawdownPct)}
          color={getGainColor(-day.drawdownPct)}
        />
        <Figure
          label={t('archive.dayChange')}
          value={formatGain(day.pnlChangeUsd)}
          color={getGainColor(day.pnlChangeUsd)}
        />
      </Columns>
    </Card>
  );
}
