import {useTranslation} from 'react-i18next';
import {SHARE_LIFETIME_DAYS} from '../../../domain/accountant/shareLink';
import {FactList} from '../../components/account/FactList';
import {AppText} from '../../components/common/AppText';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {PageTitle} from '../../components/common/PageTitle';
import {SectionHeader} from '../../components/common/SectionHeader';
import {StackScreen} from '../../components/layout/StackScreen';

interface Props {
  appVersion: string;
  onExport: () => void;
  onDeleteAccount: () => void;
  onBack: () => void;
}

export function PrivacyScreen({appVersion, onExport, onDeleteAccount, onBack}: Props) {
  const {t} = useTranslation();
  const facts = t('account.privacy.facts', {returnObjects: true, dayCount: SHARE_LIFETIME_DAYS});
  return (
    <StackScreen title={t('account.privacy.title')} onBack={onBack}>
      <PageTitle
        title={t('account.privacy.heading')}
        subtitle={t('account.privacy.introduction')}
      />
      <SectionHeader title={t('account.privacy.sections.stored')} />
      <FactList
        facts={[
          {icon: 'server', ...facts.server},
          {icon: 'clock', ...facts.retention},
          {icon: 'smartphone', ...facts.phone},
          {icon: 'camera', ...facts.documents},
        ]}
      />
      <SectionHeader title={t('account.privacy.sections.sent')} />
      <FactList
        facts={[
          {icon: 'file-text', tone: 'blue', ...facts.sdi},
          {icon: 'users', tone: 'blue', ...facts.accountant},
          {icon: 'mail', tone: 'blue', ...facts.mail},
          {icon: 'credit-card', tone: 'blue', ...facts.store},
          {icon: 'activity', tone: 'blue', ...facts.crashes},
        ]}
      />
      <SectionHeader title={t('account.privacy.sections.choices')} />
      <ListCard>
        <ListRow
          icon="download"
          tone="success"
          title={t('account.export.title')}
          onPress={onExport}
        />
        <ListRow
          icon="trash-2"
          tone="error"
          title={t('account.deletion.title')}
          onPress={onDeleteAccount}
        />
      </ListCard>
      <AppText variant="caption" color="secondary" align="center">
        Daparte · {t('account.privacy.version', {version: appVersion})}
      </AppText>
    </StackScreen>
  );
}
