import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import type {ButtonAction} from '../common/Button';
import {Icon, type IconName} from '../common/Icon';
import {Column, Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Touchable} from '../common/Touchable';

const TONE_ICONS = {
  accent: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

interface Props extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  children,
}: Props) {
  const {foreground: color, background: backgroundColor} = useTheme().tones[tone];
  return (
    <Row gap={10} align="flex-start" style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon} tone={tone} />
      <Column flex={1} gap={2}>
        {title !== undefined && (
          <TermText variant="detailStrong" style={{color}}>
            {title}
          </TermText>
        )}
        <TermText variant="detail" style={{color}}>
          {message}
        </TermText>
        {children}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <AppText variant="detailStrong" style={{color}}>
              {action.label}
            </AppText>
            <Icon name="arrow-right" size={15} tone={tone} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {padding: 14, borderRadius: RADIUS.card},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    marginTop: -4,
    marginBottom: -12,
  },
});
