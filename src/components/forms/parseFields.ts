import type { z } from 'zod';

/** Parses part of a form inside a transform, passing its issues on. Undefined if it has any. */
export function parseFields<Output>(
  schema: z.ZodType<Output>,
  values: unknown,
  context: z.RefinementCtx,
): Output | undefined {
  const parsed = schema.safeParse(values);
  for (const { path, message } of parsed.error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });
  return parsed.data;
}
