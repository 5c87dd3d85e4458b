// The entry point of debug builds: phone adapters, the emulators and a fake store.
import 'react-native-get-random-values';
import {registerApp} from '../../src/registerApp';
import {createPhoneServices} from '../../src/services/createPhoneServices';
import {EMULATOR_SETUP} from '../emulatorSetup';
import {createFakePurchaseStore} from '../fakePurchaseStore';

const services = createPhoneServices(EMULATOR_SETUP);

registerApp({...services, purchases: createFakePurchaseStore(services.storage)});
