import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZE} from '../../styles/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Stack';
import {TermText} from './TermText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  /** A formatted amount, rate or other value. */
  value: string;
  caption?: string;
  isTotal?: boolean;
  /** Makes the value a button. The label stays outside it, so that its tax terms open a gloss. */
  onPress?: () => void;
}

/** One line of a calculation or a summary. */
export function AmountRow({label, value, caption, isTotal, onPress}: Props) {
  const {t} = useTranslation();
  const variant = isTotal ? 'detailStrong' : 'detail';
  const valueText = (
    <AppText variant={variant} align="right" style={styles.value}>
      {value}
    </AppText>
  );
  return (
    <Row gap={12}>
      <Column flex={1} style={styles.label}>
        <TermText variant={variant}>{label}</TermText>
        {caption !== undefined && (
          <TermText variant="caption" color="secondary">
            {caption}
          </TermText>
        )}
      </Column>
      {onPress ? (
        <Touchable
          aria-label={`${label}: ${value}`}
          accessibilityHint={t('common.showCalculation')}
          style={styles.button}
          onPress={onPress}>
          {valueText}
          <Icon name="chevron-right" size={16} color="controlBorder" />
        </Touchable>
      ) : (
        valueText
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {paddingVertical: 5},
  value: {flexShrink: 0},
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    minWidth: 88,
    minHeight: SIZE.touchTarget,
  },
});
