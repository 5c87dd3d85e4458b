import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TERMS, type TermId} from '../../i18n/glossary/terms';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';
import {Sheet} from './Sheet';

export function TermSheet({termId, onClose}: {termId: TermId | null; onClose: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Sheet isOpen={termId !== null} title={termId ? TERMS[termId][0] : ''} onClose={onClose}>
      {termId && (
        <>
          <AppText>{t(`glossary.${termId}.gloss`)}</AppText>
          <Column gap={4} style={styles.example}>
            <AppText variant="label" color="onTint">
              {t('common.example')}
            </AppText>
            <AppText variant="detail">{t(`glossary.${termId}.example`)}</AppText>
          </Column>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    example: {padding: 14, borderRadius: RADIUS.card, backgroundColor: colors.softTint},
  }),
);
