import {useTranslation} from 'react-i18next';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import {OmissionList} from '../../components/imports/OmissionList';
import {StackScreen} from '../../components/layout/StackScreen';

export function OmissionsScreen({omissions, onBack}: {omissions: Omissions; onBack: () => void}) {
  const {t} = useTranslation();
  return (
    <StackScreen layout="fill" title={t('imports.omissions.title')} onBack={onBack}>
      <OmissionList omissions={omissions} />
    </StackScreen>
  );
}
