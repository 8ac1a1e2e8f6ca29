import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useLocalizer } from '../../store/FormatterContext';
import { useDialogs } from '../overlays/useDialogs';

/** Asks before the screen closes while `hasEdits`. Returns a function to call once they are saved. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isSaved = useRef(false);

  function askToDiscard(): Promise<boolean> {
    return askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasEdits, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void askToDiscard().then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
  });

  return () => {
    isSaved.current = true;
  };
}
