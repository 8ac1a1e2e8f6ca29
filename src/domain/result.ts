/** An expected failure is a value whose code the UI translates; only a defect throws. */
export type Result<Value, Failure> = { ok: true; value: Value } | { ok: false; failure: Failure };

export function succeed<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function fail<const Failure>(failure: Failure): Result<never, Failure> {
  return { ok: false, failure };
}
