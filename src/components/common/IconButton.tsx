import {StyleSheet} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const ICON_STYLES = {
  plain: {color: 'text', size: 24},
  accent: {color: 'accent', size: 19},
  header: {color: 'onHeader', size: 20},
  headerPrimary: {color: 'headerStart', size: 22},
  /** The round add button at the bottom right of a list. */
  floating: {color: 'onAction', size: 26},
} satisfies Record<string, {color: ColorName; size: number}>;

interface Props extends Pick<TouchableProps, 'ref' | 'onPress' | 'disabled'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof ICON_STYLES;
}

export function IconButton({icon, label, variant = 'plain', ...props}: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, styles[variant]]}>
      <Icon name={icon} {...ICON_STYLES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    button: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    plain: {},
    // The negative margin keeps the touch target without making a line of text taller.
    accent: {margin: -12},
    header: {backgroundColor: colors.headerBorder},
    headerPrimary: {backgroundColor: colors.onHeader},
    floating: {
      position: 'absolute',
      right: SIZE.gutter,
      bottom: 16,
      width: SIZE.addButton,
      height: SIZE.addButton,
      backgroundColor: colors.action,
      boxShadow: `0 6px 16px ${colors.action}59`,
    },
  }),
);
