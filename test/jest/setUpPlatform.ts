import {Platform} from 'react-native';

/** Sets `Platform.OS` for the tests of the enclosing `describe` block. */
export function setUpPlatform(platform: 'ios' | 'android'): void {
  let replacedProperty: {restore(): void};
  beforeEach(() => {
    replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  });
  afterEach(() => replacedProperty.restore());
}
