import {useTranslation} from 'react-i18next';
import {showErrorToast} from '../components/feedback/toasts';
import {useOverlays} from '../contexts/OverlayContext';
import {useRepository, useSessionStore} from '../contexts/SessionContext';

/** Returns a function that signs out, after a confirmation if unsent changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const {store} = useRepository();
  const {requestConfirmation} = useOverlays();
  const signOut = useSessionStore(state => state.signOut);
  return async () => {
    const unsentCount = store.getState().outbox.length;
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: t('common.signOut.title'),
        message: t('common.signOut.message', {count: unsentCount}),
        confirmLabel: t('common.signOut.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut().catch(showErrorToast);
    }
  };
}
