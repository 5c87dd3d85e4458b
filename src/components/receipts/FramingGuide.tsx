import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Four corner marks over the viewfinder. */
export function FramingGuide() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {CORNERS.map(corner => (
        <View key={corner} style={[styles.corner, styles[corner]]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    frame: {flex: 1, marginHorizontal: '12%', marginVertical: 28, pointerEvents: 'none'},
    corner: {
      position: 'absolute',
      width: 36,
      height: 36,
      borderTopWidth: 3,
      borderLeftWidth: 3,
      borderTopLeftRadius: RADIUS.panel,
      borderColor: colors.onHeader,
    },
    topLeft: {top: 0, left: 0},
    topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
    bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
    bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
  }),
);
