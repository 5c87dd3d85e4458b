import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room for a field's label above it and its error below it. */
const REVEAL_MARGIN = 48;

/** The time that KeyboardAvoidingView takes to shrink the viewport after the keyboard appears. */
const KEYBOARD_LAYOUT_DELAY_MS = 100;

/** A screen's scrolling area. It keeps the focused field above the keyboard. */
export function ScreenScrollView(props: ScrollViewProps) {
  const viewport = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const scrollIntoView = useCallback((target: Pick<HostInstance, 'measureInWindow'> | null) => {
    viewport.current?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
      target?.measureInWindow((_x, y, _width, height) => {
        const roomAbove = y - REVEAL_MARGIN - viewportY;
        const overflowBelow = y + height + REVEAL_MARGIN - (viewportY + viewportHeight);
        const distance = Math.min(roomAbove, Math.max(0, overflowBelow));
        if (distance !== 0) {
          scrollView.current?.scrollTo({y: Math.max(0, scrollOffset.current + distance)});
        }
      });
    });
  }, []);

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
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1},
});
