import { z } from 'zod';
import { fail, succeed, type Result } from '../domain/result';
import type { KeyValueStore } from '../platform/KeyValueStore';
import type { WriteFailure } from './failures';
import type { ServiceContext } from './ServiceContext';

export const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

const STORAGE_KEY = 'preferences';

/** Null follows the device. */
export const languageSchema = z.enum(LANGUAGES).nullable().catch(null);

const preferencesSchema = z.object({
  disclaimerAcceptedAt: z.string().nullable().catch(null),
  language: languageSchema,
  areAmountsHidden: z.boolean().catch(false),
});

/** Flags of this device, kept outside the database. */
export type Preferences = z.infer<typeof preferencesSchema>;

/** Text that is not a JSON object gives the defaults, so that it cannot lock the user out. */
export async function readPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const text = await keyValueStore.getItem(STORAGE_KEY);
  try {
    return preferencesSchema.parse(JSON.parse(text ?? '{}'));
  } catch {
    return preferencesSchema.parse({});
  }
}

export function savePreferences(
  context: ServiceContext,
  changes: Partial<Preferences>,
): Promise<Result<null, WriteFailure>> {
  return context.runExclusive(async () => {
    const preferences = { ...context.store.getState().preferences, ...changes };
    try {
      await context.dependencies.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
    } catch (error) {
      context.dependencies.crashReporter.recordError(error);
      return fail({ code: 'writeFailed' });
    }
    context.store.setState({ ...context.store.getState(), preferences });
    return succeed(null);
  });
}

export function acceptDisclaimer(context: ServiceContext): Promise<Result<null, WriteFailure>> {
  return savePreferences(context, {
    disclaimerAcceptedAt: context.dependencies.clock.getNow().toISOString(),
  });
}
