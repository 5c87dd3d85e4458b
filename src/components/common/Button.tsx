import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import type {ColorName} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAction',
  secondary: 'onTint',
  /** A smaller `secondary`. */
  compact: 'onTint',
  destructive: 'onAction',
  link: 'accent',
  destructiveLink: 'error',
  /** A pill on the gradient header. */
  header: 'onHeader',
} satisfies Record<string, ColorName>;

interface Props extends Pick<TouchableProps, 'ref' | 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isLoading?: boolean;
}

/** A labelled action, for components that render it as a Button. */
export type ButtonAction = Pick<Props, 'label' | 'icon' | 'onPress' | 'isLoading'>;

export function Button({label, variant = 'primary', icon, isLoading, disabled, ...props}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  const isCompact = variant !== 'primary' && variant !== 'secondary' && variant !== 'destructive';
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant]]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 18} color={color} />}
      <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => {
  const filled = {
    minHeight: SIZE.control,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  };
  return StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minWidth: SIZE.touchTarget,
      maxWidth: '100%',
      minHeight: SIZE.touchTarget,
    },
    primary: {...filled, backgroundColor: colors.action},
    secondary: {...filled, backgroundColor: colors.tint},
    compact: {
      gap: 4,
      paddingHorizontal: 12,
      borderRadius: RADIUS.card,
      backgroundColor: colors.tint,
    },
    destructive: {...filled, backgroundColor: colors.destructive},
    link: {gap: 6},
    destructiveLink: {gap: 6},
    header: {
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.headerBorder,
    },
  });
});
