import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ErrorState, type ErrorStateProps} from '../../components/feedback/ErrorState';
import {useTheme} from '../../contexts/ThemeContext';
import {useStatusBar} from '../../hooks/useStatusBar';
import {SIZE} from '../../styles/metrics';

/** A failure that leaves nothing else to show. It needs no navigator. */
export function FailureScreen(props: ErrorStateProps) {
  const {colors} = useTheme();
  useStatusBar('page');
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.page}]}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, padding: SIZE.gutter},
});
