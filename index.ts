import 'react-native-get-random-values';
import firebaseOptions from './firebase.options.json';
import {registerApp} from './src/registerApp';
import {createPhoneServices} from './src/services/createPhoneServices';

for (const [name, value] of Object.entries(firebaseOptions)) {
  if (value === '') {
    throw new Error(`${name} is empty in firebase.options.json`);
  }
}

registerApp(createPhoneServices({options: firebaseOptions}));
