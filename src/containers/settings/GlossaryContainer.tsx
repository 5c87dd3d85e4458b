import type {RootScreenProps} from '../../navigation/types';
import {GlossaryScreen} from '../../screens/settings/GlossaryScreen';

export function GlossaryContainer({navigation}: RootScreenProps<'Glossary'>) {
  return <GlossaryScreen onBack={navigation.goBack} />;
}
