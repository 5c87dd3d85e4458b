import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import {toWholePercent} from '../../utils/toWholePercent';
import {AppText} from '../common/AppText';
import {Row} from '../common/Stack';

/** One bar for each section, filled by its fraction of 0 to 1. */
export function StepProgress({sectionFractions}: {sectionFractions: readonly number[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const text = t('taxProfile.progress', {
    number: sectionFractions.filter(fraction => fraction > 0).length,
    total: sectionFractions.length,
  });
  return (
    <Row accessible role="progressbar" aria-label={text} gap={12} style={styles.progress}>
      <Row flex={1} gap={3}>
        {sectionFractions.map((fraction, index) => (
          <View key={index} style={styles.track}>
            <View style={[styles.fill, {width: `${toWholePercent(fraction)}%`}]} />
          </View>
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
    track: {flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.tint},
    fill: {height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.progress},
  }),
);
