import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, Watch } from 'react-hook-form';
import { z } from 'zod';
import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import Caption from '../../components/common/Caption';
import Columns from '../../components/common/Columns';
import DateField from '../../components/forms/DateField';
import DecimalField from '../../components/forms/DecimalField';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import { useFailureReporter } from '../../components/forms/useFailureReporter';
import SplitPreview from '../../components/trades/SplitPreview';
import { useLedgerEventDeletion } from '../../components/trades/useLedgerEventDeletion';
import { splitTermSchema } from '../../domain/fieldSchemas';
import { excludeEvent } from '../../domain/whatIf';
import { useRecordId } from '../../hooks/useRecordId';
import type { ScreenProps } from '../../navigation/routes';
import { getMaxDate } from '../../services/recordDrafts';
import { saveSplit } from '../../services/splits';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';

const termSchema = z
  .string()
  .transform((text): string | number => text)
  .pipe(splitTermSchema);
const formSchema = z
  .object({ date: z.string(), numerator: termSchema, denominator: termSchema })
  .refine(split => split.numerator !== split.denominator, {
    path: ['numerator'],
    message: 'splitChangesNothing',
  });

function SplitFormScreen({
  route,
  portfolio,
  position: { asset, holding },
}: ScreenProps<'SplitForm'> & PositionProps) {
  const { splitId } = route.params;
  const { t } = useLocalizer();
  const context = useServiceContext();
  const id = useRecordId(splitId);
  const deletion = useLedgerEventDeletion('splits', splitId);
  const stored = splitId === undefined ? undefined : portfolio.records.splits.get(splitId);
  const holdingWithoutSplit = useMemo(() => excludeEvent(holding, id), [holding, id]);
  const form = useForm({
    defaultValues: {
      date: stored?.date ?? portfolio.today,
      numerator: String(stored?.numerator ?? 2),
      denominator: String(stored?.denominator ?? 1),
    },
    resolver: zodResolver(formSchema),
  });
  const { control } = form;
  const reportResult = useFailureReporter(form, ['date']);

  return (
    <FormPage
      form={form}
      isRecordMissing={stored?.deleted}
      title={t(stored ? 'splits.edit' : 'splits.record')}
      subtitle={asset.name}
      submitLabel={t('splits.save')}
      onSubmit={async split =>
        reportResult(
          await saveSplit(context, { ...split, id, assetId: asset.id }),
          t('splits.saved'),
        )
      }
      deletion={deletion}
    >
      <FormScroll>
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          hint={t('splits.dateHint')}
          maxDate={getMaxDate(stored, portfolio.today)}
        />
        <Columns>
          <DecimalField
            control={control}
            name="numerator"
            label={t('splits.newShares')}
            keyboardType="number-pad"
            isMasked={false}
          />
          <DecimalField
            control={control}
            name="denominator"
            label={t('splits.oldShares')}
            keyboardType="number-pad"
            isMasked={false}
          />
        </Columns>
        <Caption>{t('splits.ratioHint')}</Caption>
        <Watch
          control={control}
          name={['date', 'numerator', 'denominator']}
          render={([date, numerator, denominator]) => (
            <SplitPreview
              holding={holdingWithoutSplit}
              rates={portfolio.rates}
              date={date}
              ratio={formSchema.safeParse({ date, numerator, denominator }).data}
            />
          )}
        />
        <Caption>{t('splits.effectHint')}</Caption>
      </FormScroll>
    </FormPage>
  );
}

export default withPosition<ScreenProps<'SplitForm'>>(SplitFormScreen);
