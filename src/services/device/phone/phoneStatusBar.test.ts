import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {StatusBar} from 'react-native';
import {setUpPlatform} from '../../../../test/jest/setUpPlatform';
import {phoneStatusBar} from './phoneStatusBar';

describe('on iOS', () => {
  setUpPlatform('ios');

  test('writes the style to the key that the root view controller observes', () => {
    phoneStatusBar.setStyle('dark-content');

    expect(nativeModules.SettingsManager.setValues).toHaveBeenCalledWith({
      statusBarStyle: 'dark-content',
    });
  });
});

describe('on Android', () => {
  setUpPlatform('android');

  test('sets the style through React Native', () => {
    const setBarStyle = jest.spyOn(StatusBar, 'setBarStyle').mockReturnValue();

    phoneStatusBar.setStyle('dark-content');

    expect(setBarStyle).toHaveBeenCalledWith('dark-content');
  });
});
