import type {RootScreenProps} from '../../navigation/types';
import {PhotoScreen} from '../../screens/receipts/PhotoScreen';

export function PhotoContainer({navigation, route}: RootScreenProps<'Photo'>) {
  return <PhotoScreen uri={route.params.uri} onBack={navigation.goBack} />;
}
