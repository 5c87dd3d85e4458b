import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';

/** `stepNumber` counts from 1. */
export function StepProgress({stepNumber, stepCount}: {stepNumber: number; stepCount: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const text = t('taxProfile.progress', {number: stepNumber, total: stepCount});
  return (
    <Row accessible role="progressbar" aria-label={text} gap={12} style={styles.progress}>
      <Row flex={1} gap={3}>
        {Array.from({length: stepCount}, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reached]} />
        ))}
      </Row>
      <AppText variant="caption" color="secondary">
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    progress: {paddingRight: 10},
    segment: {flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.tint},
    reached: {backgroundColor: colors.progress},
  }),
);
