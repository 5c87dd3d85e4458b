import {screen} from '@testing-library/react-native';
import {renderScreen} from '../test/app/renderScreen';
import {createFakeServices} from '../test/fakes/services';

const RENDER_ERROR = new Error('render failed');

function ThrowingScreen(): never {
  throw RENDER_ERROR;
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('shows an Italian message when a screen throws', () => {
  renderScreen(<ThrowingScreen />);

  expect(screen.getByText('Qualcosa è andato storto. Riprova.')).toBeOnTheScreen();
});

test('reports the error that a screen throws', () => {
  const services = createFakeServices();
  const reportError = jest.spyOn(services.crashReporter, 'reportError');

  renderScreen(<ThrowingScreen />, {services});

  expect(reportError).toHaveBeenCalledWith(RENDER_ERROR);
});
