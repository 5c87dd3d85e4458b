import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useEffect, useEffectEvent, useId, useRef, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Column, Row} from '../common/Stack';
import {SheetBackdrop, SheetBackground, SheetHandle} from './SheetChrome';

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
        <SheetPanel key={portalKey} {...content} isOpen={isOpen} onClose={onClose} />
      </Portal>
    )
  );
}

function SheetPanel({isOpen, onClose, title, onBack, children}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const handleBackPress = useEffectEvent(() => {
    (onBack ?? onClose)();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOpen) {
      sheet.current?.expand();
    } else {
      sheet.current?.close();
    }
  }, [isOpen]);

  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
  }, [title]);

  return (
    <View
      role="dialog"
      aria-modal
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
            {children}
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
