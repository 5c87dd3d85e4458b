import {StatusBar as NativeStatusBar, Platform, Settings} from 'react-native';
import type {StatusBar} from '../StatusBar';

export const phoneStatusBar: StatusBar = {
  setStyle(style) {
    if (Platform.OS === 'ios') {
      // React Native's StatusBar has no effect on iOS 27. RootViewController.swift observes this key.
      Settings.set({statusBarStyle: style});
    } else {
      NativeStatusBar.setBarStyle(style);
    }
  },
};
