import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { readCsvTable } from '../../src/domain/csv/readCsvTable';
import { isValidDate, toLocalDate } from '../../src/domain/dates';
import { createI18n } from '../../src/i18n/createI18n';
import {
  describeCsvFailure,
  describeCsvQuestion,
  describeSkipReason,
} from '../../src/i18n/describeCsv';
import { describeFailure } from '../../src/i18n/describeFailure';
import { createFormatter, type Localizer } from '../../src/i18n/formatter';
import { resolveLocale } from '../../src/i18n/locale';
import { importCsv, previewCsvImport } from '../../src/services/csv/importCsv';
import { pickTextFile } from '../../src/services/files';
import { saveSettings } from '../../src/services/mutation';
import { openServiceContext } from '../../src/services/openServiceContext';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { openSqlJsRepository } from '../fakes/openSqlJsRepository';
import { restoreBackupText } from '../sample/restoreBackupText';
import { createReport } from './createReport';

const USAGE = 'Usage: npm run -s report -- <backup.json | trades.csv> [--today YYYY-MM-DD]';

const locale = resolveLocale('en', []);
const localizer: Localizer = { ...createFormatter(locale, false), t: createI18n(locale).t };

/** Imports with the proposed mapping. Returns the message that the app would show, if it stops. */
async function importCsvText(context: ServiceContext, text: string): Promise<string | null> {
  const table = readCsvTable(text);
  if (!table.ok) return describeCsvFailure(localizer, table.failure);
  const plan = previewCsvImport(context, table.value, {});
  if (plan.status === 'questions')
    return plan.questions.map(question => describeCsvQuestion(localizer, question)).join('\n');
  for (const { line, reason } of plan.preview.skippedRows)
    console.error(`Skipped line ${line}: ${describeSkipReason(localizer, reason)}`);
  const result = await importCsv(context, table.value, {});
  return result.ok ? null : describeCsvFailure(localizer, result.failure);
}

async function importFile(context: ServiceContext, isCsv: boolean): Promise<string | null> {
  const file = await pickTextFile(context, isCsv ? 'csv' : 'json');
  if (!file.ok) return describeFailure(localizer, file.failure);
  const text = file.value?.text ?? '';
  if (isCsv) return importCsvText(context, text);
  const result = await restoreBackupText(context, text);
  return result.ok ? null : describeFailure(localizer, result.failure);
}

async function printReport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { today: { type: 'string' } },
  });
  const [path] = positionals;
  const today = values.today ?? toLocalDate(new Date());
  if (!path || !isValidDate(today)) throw new Error(USAGE);

  const dependencies = createFakeDependencies(await openSqlJsRepository(), `${today}T12:00`);
  const readText = async () =>
    new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
  dependencies.files.pickedFile = { name: path, sizeBytes: (await stat(path)).size, readText };
  const context = await openServiceContext(dependencies);
  // The report inspects a file; the free plan's asset limit is not a property of the file.
  await saveSettings(context, { tier: 'pro' });
  const message = await importFile(context, /\.(csv|tsv|txt)$/i.test(path));
  if (message !== null) throw new Error(message);
  console.log(JSON.stringify(createReport(context.store.getState().portfolio)));
}

printReport().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
