import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {Icon} from '../common/Icon';

/** The visual part of a radio button (`circle`) or checkbox (`square`). */
export function SelectionMark({
  shape,
  isSelected,
}: {
  shape: 'circle' | 'square';
  isSelected: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={15} color="onAction" />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
    },
    circle: {borderRadius: RADIUS.pill},
    square: {borderRadius: 7},
    selected: {borderColor: colors.action, backgroundColor: colors.action},
  }),
);
