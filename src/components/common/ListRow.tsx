import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Column} from './Stack';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon circle. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

/** A row of a ListCard or a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: Props) {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <Column flex={1} gap={1}>
        <AppText numberOfLines={3}>{title}</AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable {...props} style={styles.row} onPress={onPress}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size={18} color="controlBorder" />}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 12},
});
