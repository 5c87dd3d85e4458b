import {useSessionStore} from '../../contexts/SessionContext';
import {IntroScreen} from '../../screens/intro/IntroScreen';

export function IntroContainer() {
  return <IntroScreen onFinish={useSessionStore(state => state.completeIntro)} />;
}
