import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { nameSchema, optionalNameSchema } from '../../domain/fieldSchemas';
import { ASSET_CLASSES } from '../../domain/records';
import { useLocalizer } from '../../store/FormatterContext';
import Button from '../common/Button';
import Columns from '../common/Columns';
import ChoiceField from '../forms/ChoiceField';
import TextField from '../forms/TextField';
import SheetBody from '../overlays/SheetBody';

const formSchema = z.object({
  assetClass: z.enum(ASSET_CLASSES),
  name: nameSchema,
  symbol: z
    .string()
    .transform((text): string | null | undefined => text)
    .pipe(optionalNameSchema)
    .transform(symbol => symbol ?? undefined),
});

export type NewAssetChoice = z.output<typeof formSchema>;

type Props = { onSubmit: (asset: NewAssetChoice) => void };

export default function NewAssetSheet({ onSubmit }: Props) {
  const { t } = useLocalizer();
  const { control, handleSubmit } = useForm({
    defaultValues: { assetClass: 'crypto' as const, name: '', symbol: '' },
    resolver: zodResolver(formSchema),
  });
  return (
    <SheetBody title={t('csv.newAsset')}>
      <ChoiceField
        control={control}
        name="assetClass"
        label={t('assets.class')}
        isLabelHidden
        choices={ASSET_CLASSES.map(value => ({ value, label: t(`assets.classChoices.${value}`) }))}
      />
      <Columns>
        <TextField
          control={control}
          name="name"
          label={t('assets.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="symbol"
          label={t('assets.symbol')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      <Button label={t('common.done')} onPress={handleSubmit(asset => onSubmit(asset))} />
    </SheetBody>
  );
}
