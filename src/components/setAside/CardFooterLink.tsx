import {StyleSheet} from 'react-native';
import {SIZE} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable} from '../common/Touchable';

export interface CardFooterContent {
  label: string;
  icon: IconName;
  iconColor: ColorName;
}

/** The last line of a card, which opens more about it. */
export function CardFooterLink({
  label,
  icon,
  iconColor,
  onPress,
}: CardFooterContent & {onPress: () => void}) {
  return (
    <Touchable style={styles.link} onPress={onPress}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="caption" color="secondary" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={16} color="controlBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target into the card's padding.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    marginBottom: -12,
  },
  label: {flex: 1, paddingVertical: 10},
});
