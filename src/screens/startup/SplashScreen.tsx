import {StatusBar} from 'react-native';
import {Logo} from '../../components/common/Logo';
import {Column} from '../../components/common/Stack';
import {useTheme} from '../../contexts/ThemeContext';

/** Continues the native launch screen while the held session loads. */
export function SplashScreen() {
  const {colors} = useTheme();
  return (
    <Column flex={1} align="center" justify="center" style={{backgroundColor: colors.headerStart}}>
      <StatusBar barStyle="light-content" />
      <Logo size={96} />
    </Column>
  );
}
