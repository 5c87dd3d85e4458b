import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';

/** The translucent card on the gradient header. */
export function HeaderPanel({children}: PropsWithChildren) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    panel: {
      paddingHorizontal: 18,
      paddingVertical: 14,
      borderWidth: 1,
      borderColor: colors.headerBorder,
      borderRadius: RADIUS.panel,
      backgroundColor: colors.headerPanel,
    },
  }),
);
