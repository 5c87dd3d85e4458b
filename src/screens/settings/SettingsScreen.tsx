import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Locale} from '../../../domain/locale';
import {AppText} from '../../components/common/AppText';
import {ListCard} from '../../components/common/Card';
import {IconCircle} from '../../components/common/IconCircle';
import {ListRow} from '../../components/common/ListRow';
import {SectionHeader} from '../../components/common/SectionHeader';
import {Column, Row} from '../../components/common/Stack';
import {RefusalMessage, type RefusalProps} from '../../components/feedback/SyncStatus';
import {HeaderPanel} from '../../components/layout/HeaderPanel';
import {TabScreen} from '../../components/layout/TabScreen';
import {LANGUAGE_NAMES, LanguageSheet} from '../../components/settings/LanguageSheet';
import {useFormatters} from '../../hooks/useFormatters';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

const ROUTE_ICONS = {
  TaxProfile: {icon: 'briefcase', tone: 'accent'},
  Issuer: {icon: 'file-text', tone: 'success'},
  Glossary: {icon: 'book-open', tone: 'warning'},
  ExportData: {icon: 'download', tone: 'accent'},
  Privacy: {icon: 'shield', tone: 'success'},
  DeleteAccount: {icon: 'trash-2', tone: 'error'},
} as const;

type SettingsRoute = keyof typeof ROUTE_ICONS;

interface Props {
  sectionTabs: ReactNode;
  refresh: PullToRefresh;
  email: string;
  isPremium: boolean;
  issuerRefusal: RefusalProps;
  accountRefusal: RefusalProps;
  onOpen: (route: SettingsRoute) => void;
  onChangeLocale: (locale: Locale) => void;
  onSignOut: () => void;
}

export function SettingsScreen({
  sectionTabs,
  refresh,
  email,
  isPremium,
  issuerRefusal,
  accountRefusal,
  onOpen,
  onChangeLocale,
  onSignOut,
}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const renderLink = (route: SettingsRoute) => (
    <ListRow
      {...ROUTE_ICONS[route]}
      title={t(`settings.links.${route}.title`)}
      subtitle={t(`settings.links.${route}.hint`)}
      onPress={() => onOpen(route)}
    />
  );
  const header = (
    <>
      {sectionTabs}
      <HeaderPanel>
        <Row gap={12}>
          <IconCircle icon="user" size={44} />
          <Column flex={1}>
            <AppText variant="bodyStrong" color="onHeader" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {t(isPremium ? 'settings.plans.premium' : 'settings.plans.free')}
            </AppText>
          </Column>
        </Row>
      </HeaderPanel>
    </>
  );
  return (
    <TabScreen header={header} refresh={refresh}>
      <SectionHeader title={t('settings.taxSection')} />
      <ListCard>
        {renderLink('TaxProfile')}
        <>
          {renderLink('Issuer')}
          <RefusalMessage {...issuerRefusal} />
        </>
        {renderLink('Glossary')}
      </ListCard>
      <SectionHeader title={t('settings.appSection')} />
      <ListCard>
        <>
          <ListRow
            icon="globe"
            tone="blue"
            title={t('settings.language')}
            subtitle={LANGUAGE_NAMES[locale]}
            onPress={() => setIsLanguageOpen(true)}
          />
          <RefusalMessage {...accountRefusal} />
        </>
        <ListRow
          icon="log-out"
          tone="neutral"
          title={t('common.signOut.action')}
          trailing={null}
          onPress={onSignOut}
        />
      </ListCard>
      <SectionHeader title={t('settings.dataSection')} />
      <ListCard>
        {renderLink('ExportData')}
        {renderLink('Privacy')}
        {renderLink('DeleteAccount')}
      </ListCard>
      <LanguageSheet
        isOpen={isLanguageOpen}
        onSelect={onChangeLocale}
        onClose={() => setIsLanguageOpen(false)}
      />
    </TabScreen>
  );
}
