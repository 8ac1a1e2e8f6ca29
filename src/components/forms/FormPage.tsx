import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLocalizer } from '../../store/FormatterContext';
import Button from '../common/Button';
import RoundButton from '../common/RoundButton';
import StackPage from '../common/StackPage';
import { useDialogs } from '../overlays/useDialogs';

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Resolves whether the form is finished. */
  onSubmit: (output: Output) => Promise<boolean>;
  /** Shows a delete button. `onDelete` resolves whether the form is finished. */
  deletion?: { label: string; onDelete: () => Promise<boolean> };
  /** Navigates once the form is finished; by default, back. */
  onFinished?: () => void;
  /** Shown above the submit button. */
  footerContent?: ReactNode;
  children: ReactNode;
};

/** The page of every form: it saves once on a double tap, and asks before edits are discarded. */
export default function FormPage<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  deletion,
  onFinished,
  footerContent,
  children,
}: Props<Values, Output>) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);

  function askToDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else void askToDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  async function finishAfter(action: () => Promise<boolean>): Promise<void> {
    if (isFinished.current || !(await action())) return;
    isFinished.current = true;
    if (onFinished) onFinished();
    else if (navigation.isFocused()) navigation.goBack();
  }

  const submission = useBusyAction(() =>
    form.handleSubmit(output => finishAfter(() => onSubmit(output)))(),
  );

  return (
    <StackPage
      isTask
      title={title}
      subtitle={subtitle}
      actions={
        deletion && (
          <RoundButton
            icon={Trash}
            label={deletion.label}
            onPress={() => finishAfter(deletion.onDelete)}
          />
        )
      }
      footer={
        <>
          {footerContent}
          <Button
            label={submitLabel}
            isBusy={submission.isBusy}
            isDisabled={isSubmitDisabled}
            onPress={submission.run}
          />
        </>
      }
    >
      {children}
    </StackPage>
  );
}
