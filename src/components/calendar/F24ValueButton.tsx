import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {F24Value} from '../../../domain/calendar/f24Form';
import {useCopyText} from '../../hooks/useCopyText';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';
import {TermText} from '../common/TermText';
import {Touchable} from '../common/Touchable';

/** One field of the F24. It stays marked once copied, for a user who switches between apps. */
export function F24ValueButton({field, text}: F24Value) {
  const styles = useStyles();
  const {t} = useTranslation();
  const copyText = useCopyText();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const label = t(`calendar.f24.fields.${field}`);
  const isCredit = field === 'credit';
  return (
    <Column gap={3} style={styles.field}>
      <TermText
        variant={isCredit ? 'captionStrong' : 'caption'}
        color={isCredit ? 'success' : 'secondary'}>
        {label}
      </TermText>
      <Touchable
        aria-label={t('common.copy', {name: `${label}: ${text}`})}
        style={[styles.button, copiedText === text && styles.copied]}
        onPress={() => {
          copyText(text, text);
          setCopiedText(text);
        }}>
        <AppText variant="bodyStrong">{text}</AppText>
      </Touchable>
    </Column>
  );
}

const useStyles = createThemedStyles(({colors, tones}) =>
  StyleSheet.create({
    field: {flexGrow: 1},
    button: {
      justifyContent: 'center',
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: 7,
      borderWidth: 1,
      borderColor: colors.tint,
      borderRadius: RADIUS.chip,
      backgroundColor: colors.softTint,
    },
    copied: {borderColor: colors.success, backgroundColor: tones.success.background},
  }),
);
