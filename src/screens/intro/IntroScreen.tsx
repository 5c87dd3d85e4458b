import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/common/AppText';
import {Button} from '../../components/common/Button';
import {Column, Row} from '../../components/common/Stack';
import {TermText} from '../../components/common/TermText';
import {Wordmark} from '../../components/common/Wordmark';
import type {IntroSlideId} from '../../components/intro/IntroArtwork';
import {IntroIllustration} from '../../components/intro/IntroIllustration';
import {FocusedStatusBar} from '../../components/layout/FocusedStatusBar';
import {HeaderGradient} from '../../components/layout/HeaderGradient';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SIZE} from '../../styles/metrics';
import {useReducedMotion} from 'react-native-reanimated';

const SLIDE_IDS: IntroSlideId[] = ['overview', 'setAside', 'invoicing'];

/** The height that the top bar, the text, the page indicator and the button need together. */
const RESERVED_HEIGHT = 350;

export function IntroScreen({onFinish}: {onFinish: () => void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const artworkHeight = Math.min(height * 0.52, height - top - bottom - RESERVED_HEIGHT);

  function showNextSlide() {
    if (slideIndex === SLIDE_IDS.length - 1) {
      onFinish();
    } else {
      pager.current?.scrollTo({x: (slideIndex + 1) * width, animated: !isMotionReduced});
    }
  }

  return (
    <View style={[styles.screen, {paddingBottom: bottom}]}>
      <FocusedStatusBar surface="header" />
      <Row justify="space-between" style={[styles.topBar, {paddingTop: top + 10}]}>
        <Wordmark surface="header" />
        <Button variant="header" label={t('common.skip')} onPress={onFinish} />
      </Row>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))
        }>
        {SLIDE_IDS.map((slideId, index) => (
          <ScrollView
            key={slideId}
            aria-hidden={index !== slideIndex}
            bounces={false}
            style={{width}}>
            <Column align="center" justify="center" style={{height: artworkHeight}}>
              <HeaderGradient />
              <IntroIllustration
                slideId={slideId}
                size={Math.min(width * 0.77, artworkHeight - 36)}
              />
            </Column>
            <Column gap={12} style={styles.copy}>
              <AppText role="heading" variant="headline" align="center">
                {t(`intro.${slideId}.title`)}
              </AppText>
              <TermText color="secondary" align="center">
                {t(`intro.${slideId}.message`)}
              </TermText>
            </Column>
          </ScrollView>
        ))}
      </ScrollView>
      <Column gap={24} style={styles.footer}>
        <Row
          accessible
          role="img"
          aria-label={t('intro.position', {position: slideIndex + 1, total: SLIDE_IDS.length})}
          gap={6}
          justify="center">
          {SLIDE_IDS.map((slideId, index) => (
            <View key={slideId} style={[styles.dot, index === slideIndex && styles.activeDot]} />
          ))}
        </Row>
        <Button label={t('common.continue')} onPress={showNextSlide} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.page},
    topBar: {paddingHorizontal: SIZE.gutter, backgroundColor: colors.headerStart},
    copy: {paddingHorizontal: 24, paddingTop: 28},
    footer: {paddingHorizontal: SIZE.gutter, paddingVertical: 12},
    dot: {width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder},
    activeDot: {width: 24, backgroundColor: colors.action},
  }),
);
