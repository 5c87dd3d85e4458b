import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';
import {ScrollViewContext} from '../../contexts/GuideContext';
import {ErrorViewsContext} from './ErrorViewsContext';

/** Leaves room for a field's label above it and its error below it. */
const REVEAL_MARGIN = 48;

/** Leaves room above an error for its field and label. */
const ERROR_MARGIN = 130;

/** The time that KeyboardAvoidingView takes to shrink the viewport after the keyboard appears. */
const KEYBOARD_LAYOUT_DELAY_MS = 100;

async function findTopmostView(references: Set<RefObject<View | null>>): Promise<View | null> {
  const views = [...references].flatMap(reference => reference.current ?? []);
  const positions = await Promise.all(
    views.map(view => new Promise<number>(resolve => view.measureInWindow((_x, y) => resolve(y)))),
  );
  return views[positions.indexOf(Math.min(...positions))] ?? null;
}

/** A screen's scrolling area. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  submitCount = 0,
  ...props
}: ScrollViewProps & {submitCount?: number}) {
  const [errorViews] = useState(() => new Set<RefObject<View | null>>());
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const getScrollView = useCallback(() => scrollView.current, []);

  const scrollIntoView = useCallback(
    (target: Pick<HostInstance, 'measureInWindow'> | null, marginAbove = REVEAL_MARGIN) => {
      viewport.current?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        target?.measureInWindow((_x, y, _width, height) => {
          const maxScrollDistance = y - marginAbove - viewportY;
          const overflowBelow = y + height + REVEAL_MARGIN - (viewportY + viewportHeight);
          const distance = Math.min(maxScrollDistance, Math.max(0, overflowBelow));
          if (distance !== 0) {
            scrollView.current?.scrollTo({y: Math.max(0, scrollOffset.current + distance)});
          }
        });
      });
    },
    [],
  );

  useEffect(() => {
    if (submitCount > 0) {
      void findTopmostView(errorViews).then(view => scrollIntoView(view, ERROR_MARGIN));
    }
  }, [submitCount, errorViews, scrollIntoView]);

  const isFocused = useIsFocused();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (isFocused) {
        setTimeout(
          () => scrollIntoView(TextInput.State.currentlyFocusedInput()),
          KEYBOARD_LAYOUT_DELAY_MS,
        );
      }
    });
    return () => subscription.remove();
  }, [isFocused, scrollIntoView]);

  return (
    <View ref={viewport} collapsable={false} style={styles.viewport}>
      <ErrorViewsContext value={errorViews}>
        <ScrollViewContext value={getScrollView}>
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) => {
              scrollOffset.current = nativeEvent.contentOffset.y;
            }}
            {...props}
          />
        </ScrollViewContext>
      </ErrorViewsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
