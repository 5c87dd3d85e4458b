import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../contexts/OverlayContext';

/**
 * Asks before the user leaves the screen while `hasUnsavedChanges`. Returns a function that runs a
 * task, such as saving and going back, without that question.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {requestConfirmation} = useOverlays();
  const isSuspended = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isSuspended.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return async function runUnguarded(task: () => unknown): Promise<void> {
    isSuspended.current = true;
    try {
      await task();
    } finally {
      isSuspended.current = false;
    }
  };
}
