import {displayName} from '../../../app.json';
import {AppText} from './AppText';
import {Logo} from './Logo';
import {Row} from './Stack';

export function Wordmark({surface}: {surface: 'header' | 'page'}) {
  return (
    <Row>
      <Logo size={26} color={surface === 'header' ? 'onHeader' : 'progress'} />
      <AppText variant="heading" color={surface === 'header' ? 'onHeader' : 'text'}>
        {displayName}
      </AppText>
    </Row>
  );
}
