import { writeCsvTemplate, writeTradesCsv } from '../../domain/csv/writeTradesCsv';
import { shareFile } from '../files';
import { getToday, type ServiceContext } from '../ServiceContext';

export function exportTradesCsv(context: ServiceContext): ReturnType<typeof shareFile> {
  const text = writeTradesCsv(context.store.getState().portfolio);
  return shareFile(context, {
    name: `evenpace-trades-${getToday(context)}.csv`,
    type: 'csv',
    text,
  });
}

export function shareCsvTemplate(context: ServiceContext): ReturnType<typeof shareFile> {
  return shareFile(context, {
    name: 'evenpace-template.csv',
    type: 'csv',
    text: writeCsvTemplate(),
  });
}
