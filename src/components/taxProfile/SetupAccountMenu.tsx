import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../common/IconButton';
import type {Option} from '../form/Option';
import {OptionSheet} from '../sheets/OptionSheet';

type AccountRoute = 'Privacy' | 'DeleteAccount';

interface Props {
  email: string;
  onOpen: (route: AccountRoute) => void;
  onSignOut: () => void;
}

/** The account actions of Settings, for a user who has not finished setup. */
export function SetupAccountMenu({email, onOpen, onSignOut}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<AccountRoute | 'signOut'>[] = [
    {
      value: 'signOut',
      icon: 'log-out',
      tone: 'neutral',
      label: t('common.signOut.action'),
      description: email,
    },
    {value: 'Privacy', icon: 'shield', label: t('settings.links.Privacy.title')},
    {
      value: 'DeleteAccount',
      icon: 'trash-2',
      tone: 'error',
      label: t('settings.links.DeleteAccount.title'),
    },
  ];
  return (
    <>
      <IconButton icon="user" label={t('common.tabs.Account')} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        title={t('common.tabs.Account')}
        options={options}
        onSelect={action => (action === 'signOut' ? onSignOut() : onOpen(action))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
