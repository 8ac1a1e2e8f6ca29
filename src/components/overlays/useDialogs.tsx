import type { ReactNode } from 'react';
import type { Result } from '../../domain/result';
import { describeFailure } from '../../i18n/describeFailure';
import type { Failure } from '../../services/failures';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import Button from '../common/Button';
import OptionSheet, { type OptionSheetContent } from './OptionSheet';
import SheetBody from './SheetBody';

type Message = { title: string; message?: string; details?: ReactNode };
type Confirmation = Message & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type DestructiveAction = Pick<Confirmation, 'title' | 'message' | 'confirmLabel'> & {
  progressLabel?: string;
  successMessage: string;
  /** Runs once the user has confirmed, before progress is shown. */
  onConfirmed?: () => void;
  run: () => Promise<Result<unknown, Failure>>;
};

/** The app's standard sheets, as promises. */
export function useDialogs() {
  const localizer = useLocalizer();
  const overlays = useOverlays();
  const { t } = localizer;

  async function showMessage({ title, message, details }: Message): Promise<void> {
    await overlays.showSheet(close => (
      <SheetBody title={title} message={message}>
        {details}
        <Button variant="secondary" label={t('common.ok')} onPress={close} />
      </SheetBody>
    ));
  }

  async function askConfirmation({
    title,
    message,
    details,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }: Confirmation): Promise<boolean> {
    const answer = await overlays.showSheet<true>(close => (
      <SheetBody title={title} message={message}>
        {details}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => close(true)}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={close} />
      </SheetBody>
    ));
    return answer ?? false;
  }

  function chooseOption<Value>(content: OptionSheetContent<Value>): Promise<Value | undefined> {
    return overlays.showSheet<Value>(close => <OptionSheet {...content} onSelect={close} />);
  }

  function showFailure(failure: Failure, title: string = t('common.failureTitle')): void {
    void showMessage({ title, message: describeFailure(localizer, failure) });
  }

  /** Shows a failure in a sheet, or `successMessage` in a toast. Returns whether it succeeded. */
  function reportResult(result: Result<unknown, Failure>, successMessage?: string): boolean {
    if (!result.ok) showFailure(result.failure);
    else if (successMessage !== undefined) overlays.showToast(successMessage);
    return result.ok;
  }

  /** Asks first, then runs the action behind progress and reports it. Resolves whether it succeeded. */
  async function runDestructiveAction({
    progressLabel = t('common.recalculating'),
    successMessage,
    onConfirmed,
    run,
    ...question
  }: DestructiveAction): Promise<boolean> {
    if (!(await askConfirmation({ ...question, isDestructive: true }))) return false;
    onConfirmed?.();
    return reportResult(await overlays.runWithProgress(progressLabel, run), successMessage);
  }

  return {
    ...overlays,
    runDestructiveAction,
    showMessage,
    askConfirmation,
    chooseOption,
    showFailure,
    reportResult,
  };
}
