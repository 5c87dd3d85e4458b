import {StyleSheet} from 'react-native';
import {SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

interface Props {
  title: string;
  /** Says what a press does, as in "Choose year". */
  label: string;
  onPress: () => void;
}

/** A title on the gradient header that opens a picker. */
export function HeaderTitleButton({title, label, onPress}: Props) {
  return (
    <Touchable aria-label={`${title}, ${label}`} style={styles.button} onPress={onPress}>
      <AppText variant="title" color="onHeader">
        {title}
      </AppText>
      <Icon name="chevron-down" color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: SIZE.touchTarget,
    marginRight: 'auto',
  },
});
