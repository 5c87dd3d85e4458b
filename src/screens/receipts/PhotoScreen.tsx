import {useTranslation} from 'react-i18next';
import {StackScreen} from '../../components/layout/StackScreen';
import {ZoomableImage} from '../../components/receipts/ZoomableImage';

export function PhotoScreen({uri, onBack}: {uri: string; onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen layout="fill" title={t('receipts.attachment.photo')} onBack={onBack}>
      <ZoomableImage uri={uri} />
    </StackScreen>
  );
}
