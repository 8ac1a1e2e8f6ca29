import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useBusyAction } from '../../hooks/useBusyAction';
import Button from '../common/Button';
import MissingRecordPage from '../common/MissingRecordPage';
import RoundButton from '../common/RoundButton';
import StackPage from '../common/StackPage';
import { useDiscardGuard } from './useDiscardGuard';

type Props<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** The edited record was deleted, for example by sync; saving would bring it back. */
  isRecordMissing?: boolean;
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
  isRecordMissing = false,
  onSubmit,
  deletion,
  onFinished,
  footerContent,
  children,
}: Props<Values, Output>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  // The form's own write may delete its record, so this stays true until the page has closed.
  const [isWriting, setIsWriting] = useState(false);
  const showsMissingPage = isRecordMissing && !isWriting;
  const markSaved = useDiscardGuard(isDirty && !showsMissingPage);

  async function finishAfter(action: () => Promise<boolean>): Promise<void> {
    if (isWriting) return;
    setIsWriting(true);
    if (!(await action())) return setIsWriting(false);
    markSaved();
    if (onFinished) onFinished();
    else if (navigation.isFocused()) navigation.goBack();
  }

  const submission = useBusyAction(() =>
    form.handleSubmit(output => finishAfter(() => onSubmit(output)))(),
  );

  if (showsMissingPage) return <MissingRecordPage />;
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
