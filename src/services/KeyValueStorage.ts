import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** `setMany` and `removeMany` are atomic. */
export type KeyValueStorage = Omit<AsyncStorage, 'clear'>;
