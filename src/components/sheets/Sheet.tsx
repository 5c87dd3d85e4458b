import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useCallback, useEffect, useId, useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollViewContext, SheetIdContext, useIsGuideOpen} from '../../contexts/GuideContext';
import {useBackPress} from '../../hooks/useBackPress';
import {SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {hideToast} from '../feedback/toasts';
import {SheetBackdrop, SheetBackground, SheetHandle} from './SheetChrome';
import {useSheetRegistration, useTopSheetId} from './sheetStack';

const ANIMATION = {duration: 220};
const TOP_MARGIN = 24;

interface ContentProps extends PropsWithChildren {
  title: string;
  /** Adds a back button, and takes Android's back press instead of `onClose`. */
  onBack?: () => void;
}

interface Props extends ContentProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A bottom sheet as tall as its content. It renders at the root, so `children` cannot use the
 * screen's navigation context. While it slides out, it shows its last open content.
 */
export function Sheet({isOpen, onClose, title, onBack, children}: Props) {
  // The portal host renders its nodes as a list, so each sheet needs its own key.
  const portalKey = useId();
  const [content, setContent] = useState<ContentProps | null>(null);
  // Each opening mounts a new panel: one that is still sliding out would close the sheet again.
  const [openCount, setOpenCount] = useState(0);

  useEffect(() => {
    if (isOpen) {
      setOpenCount(count => count + 1);
    }
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) {
      setContent({title, onBack, children});
    }
  }, [isOpen, title, onBack, children]);

  const isClosing = !isOpen && content !== null;
  useEffect(() => {
    const timer = isClosing ? setTimeout(() => setContent(null), ANIMATION.duration) : undefined;
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    content && (
      <Portal>
        <SheetPanel
          key={`${portalKey}-${openCount}`}
          {...content}
          isOpen={isOpen}
          onClose={onClose}
        />
      </Portal>
    )
  );
}

function SheetPanel({isOpen, onClose, title, onBack, children}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods & ScrollView>(null);
  const getScrollView = useCallback(() => scrollView.current, []);
  const sheetId = useSheetRegistration(isOpen, onClose);
  const isTopSheet = useTopSheetId() === sheetId;
  const isGuideOpen = useIsGuideOpen();
  // VoiceOver cannot leave a modal view, and must be able to reach the guide's Exit button.
  const isModal = isTopSheet && !isGuideOpen;

  useBackPress(onBack ?? onClose, isOpen);

  // The keyboard or an earlier toast would cover the sheet's content.
  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  useEffect(() => {
    if (!isOpen) {
      sheet.current?.close();
    }
  }, [isOpen]);

  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="dialog"
      aria-modal={isModal}
      accessibilityViewIsModal={isModal}
      importantForAccessibility={isTopSheet ? 'no' : 'no-hide-descendants'}
      aria-label={title}
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      onAccessibilityEscape={onClose}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + TOP_MARGIN}
        animationConfigs={ANIMATION}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={isOpen ? onClose : undefined}>
        <BottomSheetScrollView ref={scrollView}>
          <Column gap={12} style={[styles.content, {paddingBottom: insets.bottom + SIZE.gutter}]}>
            <Row gap={16}>
              {onBack && (
                <IconButton
                  variant="accent"
                  icon="chevron-left"
                  label={t('common.back')}
                  onPress={onBack}
                />
              )}
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton variant="accent" icon="x" label={t('common.close')} onPress={onClose} />
            </Row>
            <SheetIdContext value={sheetId}>
              <ScrollViewContext value={getScrollView}>{children}</ScrollViewContext>
            </SheetIdContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: {pointerEvents: 'none'},
  content: {paddingHorizontal: 24, paddingTop: 12},
  title: {flex: 1},
});
