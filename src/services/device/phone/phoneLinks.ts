import {Linking} from 'react-native';
import type {Links} from '../Links';
import {runWithErrorCode} from '../runWithErrorCode';

export const phoneLinks: Links = {
  openUrl: url => runWithErrorCode('linkOpenFailed', () => Linking.openURL(url)),
  openSystemSettings: () => runWithErrorCode('linkOpenFailed', () => Linking.openSettings()),
};
