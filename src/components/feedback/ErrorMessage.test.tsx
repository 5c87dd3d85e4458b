import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../test/app/renderScreen';
import {ErrorMessage} from './ErrorMessage';

const message = <ErrorMessage error={{code: 'partitaIvaLength'}} />;

test('is Italian in the English interface', () => {
  renderScreen(message);

  expect(screen.getByRole('alert')).toHaveTextContent('La partita IVA deve avere 11 cifre.');
});

test('opens its English gloss', () => {
  renderScreen(message);

  fireEvent.press(screen.getByRole('button', {name: 'What does this mean?'}));

  expect(screen.getByText('A partita IVA must have 11 digits.')).toBeOnTheScreen();
});

test('has no gloss control in the Italian interface', () => {
  renderScreen(message, {locale: 'it'});

  expect(screen.queryByRole('button')).toBeNull();
});
