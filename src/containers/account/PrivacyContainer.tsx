import {version} from '../../../package.json';
import type {RootScreenProps} from '../../navigation/types';
import {PrivacyScreen} from '../../screens/account/PrivacyScreen';

export function PrivacyContainer({navigation}: RootScreenProps<'Privacy'>) {
  return (
    <PrivacyScreen
      appVersion={version}
      onExport={() => navigation.navigate('ExportData')}
      onDeleteAccount={() => navigation.navigate('DeleteAccount')}
      onBack={navigation.goBack}
    />
  );
}
