import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {AppError} from '../../../domain/errors/AppError';
import {createQuestionnaire} from '../../../domain/taxProfile/questionnaire';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildTaxInput, buildTaxProfile} from '../../../test/factories/tax';
import {QuestionnaireScreen} from './QuestionnaireScreen';

function renderOpeningFigures(startDate: string, onSave = jest.fn()) {
  const openingFigures = {cutoffDate: '2026-02-02', priorYear: {revenueCents: 30_000_00}};
  const profile = buildTaxProfile({startDate, openingFigures});
  const questionnaire = createQuestionnaire(
    'openingFigures',
    buildTaxInput({profile, today: '2026-02-02'}),
  );
  return renderScreen(
    <QuestionnaireScreen questionnaire={questionnaire} onSave={onSave} firstStepHeader={{}} />,
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('keeps unfinished text after Android’s back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOpeningFigures('2025-01-01');
  await pressButton('Continue');
  await userEvent.paste(screen.getByLabelText('Already set aside'), '12,');

  await act(() => addListener.mock.calls.some(([, handleBackPress]) => handleBackPress()));
  await screen.findByText('How did 2025 go?');
  await pressButton('Continue');

  expect(screen.getByLabelText('Already set aside')).toHaveDisplayValue('12,');
});

test('enters the assumed amounts when the user confirms them', async () => {
  await renderOpeningFigures('2023-01-01');
  await pressButton('Continue');

  await pressButton('Confirm the assumed amounts');

  expect(screen.getByLabelText('All INPS paid in 2025')).toHaveDisplayValue('6100');
});

test('shows a failed save in Italian', async () => {
  const onSave = jest.fn().mockRejectedValue(new AppError('storageFailed', 'storage is full'));
  await renderOpeningFigures('2026-01-01', onSave);
  await pressButton('Continue');

  await pressButton('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Salvataggio non riuscito/);
});

test('saves the payment of a past deadline that the user ticks', async () => {
  const onSave = jest.fn();
  const profile = buildTaxProfile({
    inpsFund: 'artcom',
    openingFigures: {cutoffDate: '2026-06-01'},
  });
  const questionnaire = createQuestionnaire(
    'pastDeadlines',
    buildTaxInput({profile, today: '2026-06-01'}),
  );
  await renderScreen(
    <QuestionnaireScreen questionnaire={questionnaire} onSave={onSave} firstStepHeader={{}} />,
  );

  await userEvent.press(screen.getByRole('checkbox', {checked: false}));
  await pressButton('Continue');
  await pressButton('Save changes');

  expect(onSave.mock.calls[0][0].deadlines.saved).toMatchObject([{paidDate: '2026-05-18'}]);
});
