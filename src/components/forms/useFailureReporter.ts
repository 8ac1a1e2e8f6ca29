import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { Result } from '../../domain/result';
import type { Failure } from '../../services/failures';
import { useDialogs } from '../overlays/useDialogs';

/** Like `reportResult`, but shows a failure under its field when that is one of `fieldNames`. */
export function useFailureReporter<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldNames: readonly Path<Values>[],
) {
  const { reportResult } = useDialogs();
  return (result: Result<unknown, Failure>, successMessage: string): boolean => {
    if (result.ok || result.failure.code !== 'invalidField')
      return reportResult(result, successMessage);
    const { field, reason } = result.failure;
    const name = fieldNames.find(candidate => candidate === field);
    if (!name) return reportResult(result);
    form.setError(name, { message: reason });
    return false;
  };
}
