import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../test/app/renderScreen';
import {TermText} from './TermText';

test('opens the English gloss of a tax term', () => {
  renderScreen(<TermText>Copy these rows into your F24</TermText>);

  fireEvent.press(screen.getByRole('link', {name: 'F24'}));

  expect(screen.getByText(/^The form for paying taxes/)).toBeOnTheScreen();
});
