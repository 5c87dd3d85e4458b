import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS} from '../../styles/metrics';
import type {Tone} from '../../styles/theme';
import {AppText} from '../common/AppText';
import type {IconName} from '../common/Icon';
import {IconCircle} from '../common/IconCircle';
import {Column, Row} from '../common/Stack';
import {IntroArtwork, type IntroSlideId} from './IntroArtwork';

interface Badge {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
}

/** A slide's artwork with an example badge at two corners. */
export function IntroIllustration({slideId, size}: {slideId: IntroSlideId; size: number}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatWholeEuros} = useFormatters();
  const badgesBySlide: Record<IntroSlideId, Badge[]> = {
    overview: [
      {
        icon: 'arrow-down-left',
        tone: 'success',
        label: t('intro.overview.income'),
        value: formatWholeEuros(320_000),
      },
      {
        icon: 'shopping-bag',
        tone: 'pink',
        label: t('intro.overview.expenses'),
        value: formatWholeEuros(28_000),
      },
    ],
    setAside: [
      {
        icon: 'shield',
        tone: 'warning',
        label: t('intro.setAside.setAside'),
        value: formatWholeEuros(24_200),
      },
      {
        icon: 'smile',
        tone: 'success',
        label: t('intro.setAside.yours'),
        value: formatWholeEuros(75_800),
      },
    ],
    invoicing: [
      {
        icon: 'check',
        tone: 'success',
        label: t('intro.invoicing.invoice'),
        value: t('intro.invoicing.delivered'),
      },
      {
        icon: 'camera',
        tone: 'accent',
        label: t('intro.invoicing.receipt'),
        value: t('intro.invoicing.filed'),
      },
    ],
  };
  return (
    <View aria-hidden style={styles.frame}>
      <IntroArtwork slideId={slideId} size={size} />
      {badgesBySlide[slideId].map(({icon, tone, label, value}, index) => (
        <Row
          key={icon}
          gap={10}
          style={[styles.badge, index === 0 ? styles.topBadge : styles.bottomBadge]}>
          <IconCircle icon={icon} tone={tone} size={36} />
          <Column>
            <AppText variant="caption" color="secondary" allowFontScaling={false}>
              {label}
            </AppText>
            <AppText variant="bodyStrong" allowFontScaling={false}>
              {value}
            </AppText>
          </Column>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    frame: {alignItems: 'center', width: '100%', maxWidth: 400},
    badge: {
      position: 'absolute',
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: `0 8px 20px ${colors.backdrop}40`,
    },
    topBadge: {top: -6, right: 18},
    bottomBadge: {bottom: 0, left: 22},
  }),
);
