import {useTranslation} from 'react-i18next';
import {showToast} from '../components/feedback/toasts';
import {useServices} from '../contexts/ServicesContext';

/** Returns a function that copies `text` and confirms it by `name`. */
export function useCopyText() {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  return (name: string, text: string) => {
    clipboard.copyText(text);
    showToast(t('common.copied', {name}));
  };
}
