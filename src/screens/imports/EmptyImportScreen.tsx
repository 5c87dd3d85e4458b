import {useTranslation} from 'react-i18next';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {OmissionList} from '../../components/imports/OmissionList';
import {StackScreen} from '../../components/layout/StackScreen';

export function EmptyImportScreen({
  omissions,
  onClose,
}: {
  omissions: Omissions;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  return (
    <StackScreen
      layout="fill"
      title={t('imports.title')}
      backIcon="x"
      onBack={onClose}
      footer={<Button label={t('imports.otherFiles')} onPress={onClose} />}>
      <OmissionList
        omissions={omissions}
        header={
          <EmptyState
            icon="inbox"
            title={t('imports.omissions.nothingTitle')}
            message={t('imports.omissions.nothingMessage')}
          />
        }
      />
    </StackScreen>
  );
}
