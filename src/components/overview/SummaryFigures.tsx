import type { Drawdown } from '../../domain/drawdown';
import type { Summary } from '../../domain/summary';
import { useLocalizer } from '../../store/FormatterContext';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Columns from '../common/Columns';
import FigureTile from '../common/FigureTile';
import { getGainColor } from '../common/getGainColor';
import LabeledValue from '../common/LabeledValue';
import { useDialogs } from '../overlays/useDialogs';

type Props = { summary: Summary };

export default function SummaryFigures({ summary }: Props) {
  const { t, formatMoney, formatGain, formatPercent, formatDate } = useLocalizer();
  const { showMessage } = useDialogs();
  const {
    realizedPnlUsd,
    unrealizedPnlUsd,
    xirr,
    timeWeightedReturn,
    maxDrawdown,
    marketDrawdown,
  } = summary;

  const describeReturn = (rate: number) => ({
    value: formatPercent(rate * 100, { isSigned: true }),
    color: getGainColor(rate * 100),
  });
  const xirrFigure =
    xirr === null
      ? ({ value: t('figures.notEnoughData'), color: 'textSecondary' } as const)
      : describeReturn(xirr);
  const describeDrawdown = (drawdown: Drawdown | null) => ({
    value: formatPercent(drawdown?.drawdownPct ?? 0),
    color: getGainColor(-(drawdown?.drawdownPct ?? 0)),
  });
  const renderPeriod = (drawdown: Drawdown | null) =>
    drawdown && (
      <Caption>
        {t('common.dateRange', {
          start: formatDate(drawdown.peakDate),
          end: formatDate(drawdown.troughDate),
        })}
      </Caption>
    );

  function explainContributions(): Promise<void> {
    return showMessage({
      title: t('figures.netContributions'),
      message: t('overview.explanations.netContributions'),
    });
  }

  function explainReturn(): Promise<void> {
    return showMessage({
      title: t('figures.xirr'),
      message: t('overview.explanations.xirr'),
      details: (
        <>
          <Card>
            <LabeledValue label={t('figures.xirr')} {...xirrFigure} />
          </Card>
          <Card>
            <LabeledValue
              label={t('figures.timeWeightedReturn')}
              {...describeReturn(timeWeightedReturn)}
            />
            <Caption>{t('overview.explanations.timeWeightedReturn')}</Caption>
          </Card>
        </>
      ),
    });
  }

  function explainDrawdown(): Promise<void> {
    return showMessage({
      title: t('figures.maxDrawdown'),
      message: t('overview.explanations.maxDrawdown'),
      details: (
        <>
          <Card>
            <LabeledValue label={t('figures.maxDrawdown')} {...describeDrawdown(maxDrawdown)} />
            {renderPeriod(maxDrawdown)}
          </Card>
          <Card>
            <LabeledValue
              label={t('figures.marketDrawdown')}
              {...describeDrawdown(marketDrawdown)}
            />
            {renderPeriod(marketDrawdown)}
            <Caption>{t('overview.explanations.marketDrawdown')}</Caption>
          </Card>
        </>
      ),
    });
  }

  return (
    <>
      <Columns>
        <FigureTile
          label={t('figures.totalInvested')}
          value={formatMoney(summary.totalInvestedUsd)}
        />
        <FigureTile
          label={t('figures.netContributions')}
          value={formatMoney(summary.netContributionUsd)}
          onPress={explainContributions}
        />
      </Columns>
      <Columns>
        <FigureTile
          label={t('figures.realized')}
          value={formatGain(realizedPnlUsd)}
          color={getGainColor(realizedPnlUsd)}
        />
        <FigureTile
          label={t('figures.unrealized')}
          value={formatGain(unrealizedPnlUsd)}
          color={getGainColor(unrealizedPnlUsd)}
        />
      </Columns>
      <Columns>
        <FigureTile label={t('figures.xirr')} {...xirrFigure} onPress={explainReturn} />
        <FigureTile
          label={t('figures.maxDrawdown')}
          {...describeDrawdown(maxDrawdown)}
          onPress={explainDrawdown}
        />
      </Columns>
    </>
  );
}
