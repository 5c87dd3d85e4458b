import type {RootScreenProps} from '../../navigation/types';
import {OmissionsScreen} from '../../screens/imports/OmissionsScreen';

export function OmissionsContainer({route, navigation}: RootScreenProps<'ImportOmissions'>) {
  return <OmissionsScreen omissions={route.params} onBack={navigation.goBack} />;
}
