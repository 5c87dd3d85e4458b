import {StyleSheet} from 'react-native';

export const TYPOGRAPHY = StyleSheet.create({
  hero: {fontSize: 42, fontWeight: '300', letterSpacing: -1},
  amount: {fontSize: 26, fontWeight: '300', letterSpacing: -0.4},
  headline: {fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '400'},
  heading: {fontSize: 19, lineHeight: 25, fontWeight: '600'},
  section: {fontSize: 17, lineHeight: 23, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  bodyStrong: {fontSize: 16, lineHeight: 22, fontWeight: '500'},
  detail: {fontSize: 14, lineHeight: 20},
  detailStrong: {fontSize: 14, lineHeight: 20, fontWeight: '500'},
  caption: {fontSize: 13, lineHeight: 18},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
