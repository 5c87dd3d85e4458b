import {useNavigation} from '@react-navigation/native';
import type {Locale} from '../../../domain/locale';
import {showErrorToast} from '../../components/feedback/toasts';
import {useSession} from '../../contexts/SessionContext';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsPremium, useSingleton} from '../../hooks/useRecords';
import {useSignOut} from '../../hooks/useSignOut';
import {useSingletonRefusal} from '../../hooks/useSingletonRefusal';
import type {SectionProps} from '../../navigation/types';
import {SettingsScreen} from '../../screens/settings/SettingsScreen';

export function SettingsContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const {email, repository} = useSession();
  const account = useSingleton('account');
  const isPremium = useIsPremium();
  const refresh = usePullToRefresh();
  const signOut = useSignOut();

  function saveLocale(locale: Locale) {
    if (account) {
      repository.saveRecord('account', {...account, locale}).catch(showErrorToast);
    }
  }

  return (
    <SettingsScreen
      sectionTabs={sectionTabs}
      refresh={refresh}
      email={email}
      isPremium={isPremium}
      issuerRefusal={useSingletonRefusal('issuer')}
      accountRefusal={useSingletonRefusal('account')}
      onOpen={route => navigation.navigate(route)}
      onChangeLocale={saveLocale}
      onSignOut={signOut}
    />
  );
}
