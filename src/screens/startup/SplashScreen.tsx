import {Logo} from '../../components/common/Logo';
import {Column} from '../../components/common/Stack';
import {useTheme} from '../../contexts/ThemeContext';
import {useStatusBar} from '../../hooks/useStatusBar';

/** Continues the native launch screen while the held session loads. */
export function SplashScreen() {
  const {colors} = useTheme();
  useStatusBar('header');
  return (
    <Column flex={1} align="center" justify="center" style={{backgroundColor: colors.headerStart}}>
      <Logo size={96} />
    </Column>
  );
}
