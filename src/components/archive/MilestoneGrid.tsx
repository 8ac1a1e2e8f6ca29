import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Mountain from 'lucide-react-native/icons/mountain';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import { findMilestones, type RankedSale } from '../../domain/milestones';
import type { Portfolio } from '../../domain/portfolio';
import { summarizePortfolio } from '../../domain/summary';
import { useLocalizer } from '../../store/FormatterContext';
import type { ColorName } from '../../theme';
import Columns from '../common/Columns';
import FigureTile from '../common/FigureTile';
import { getGainColor } from '../common/getGainColor';
import Heading from '../common/Heading';

type Props = { portfolio: Portfolio };

function keepOnOneLine(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export default function MilestoneGrid({ portfolio }: Props) {
  const { t, formatDate, formatMoney, formatGain, formatPercent } = useLocalizer();
  const navigation = useNavigation();
  const { allTimeHigh, bestTrade, worstTrade } = findMilestones(portfolio);
  const { maxDrawdown } = summarizePortfolio(portfolio);
  const openDay = (date: string) => navigation.navigate('ArchiveDay', { date });

  function renderSale(
    label: string,
    icon: LucideIcon,
    iconColor: ColorName,
    sale: RankedSale | null,
  ) {
    if (!sale)
      return (
        <FigureTile
          label={label}
          icon={icon}
          iconColor="textSecondary"
          value="–"
          footnote={t('archive.noSells')}
        />
      );
    return (
      <FigureTile
        label={label}
        icon={icon}
        iconColor={iconColor}
        value={formatGain(sale.gainUsd)}
        color={getGainColor(sale.gainUsd)}
        footnote={`${sale.asset.symbol ?? sale.asset.name} · ${formatDate(sale.trade.tradeDate)}`}
        onPress={() => navigation.navigate('SaleDetail', { tradeId: sale.trade.id })}
      />
    );
  }

  return (
    <>
      <Heading title={t('archive.milestones')} />
      <Columns>
        {allTimeHigh && (
          <FigureTile
            label={t('archive.allTimeHigh')}
            icon={Mountain}
            value={formatMoney(allTimeHigh.valueUsd)}
            footnote={formatDate(allTimeHigh.date)}
            onPress={() => openDay(allTimeHigh.date)}
          />
        )}
        {maxDrawdown ? (
          <FigureTile
            label={t('archive.biggestDrawdown')}
            icon={TrendingDown}
            value={formatPercent(maxDrawdown.drawdownPct)}
            color="loss"
            footnote={t('common.dateRange', {
              start: keepOnOneLine(formatDate(maxDrawdown.peakDate)),
              end: keepOnOneLine(formatDate(maxDrawdown.troughDate)),
            })}
            onPress={() => openDay(maxDrawdown.troughDate)}
          />
        ) : (
          <FigureTile
            label={t('archive.biggestDrawdown')}
            icon={TrendingDown}
            iconColor="textSecondary"
            value={formatPercent(0)}
            footnote={t('archive.noDrawdown')}
          />
        )}
      </Columns>
      <Columns>
        {renderSale(t('archive.bestTrade'), Trophy, 'gain', bestTrade)}
        {renderSale(t('archive.worstTrade'), ThumbsDown, 'loss', worstTrade)}
      </Columns>
    </>
  );
}
