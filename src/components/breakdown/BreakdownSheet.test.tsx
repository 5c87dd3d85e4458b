import {screen, userEvent} from '@testing-library/react-native';
import type {Regime} from '../../../domain/taxProfile/taxProfile';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildIncome, buildPosition, buildTaxProfile} from '../../../test/factories/tax';
import {BreakdownSheet} from './BreakdownSheet';

async function renderEstimate(regime: Regime = 'forfettario') {
  const {schedule} = buildPosition({
    profile: buildTaxProfile({regime}),
    transactions: [buildIncome('2026-03-10', 10_000_00)],
  });
  const onOpenScreen = jest.fn();
  await renderScreen(
    <BreakdownSheet
      calculation={schedule.currentEstimate.taxAndInps}
      yearRules={schedule.estimates}
      onOpenScreen={onOpenScreen}
      onClose={jest.fn()}
    />,
  );
  return {onOpenScreen};
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('says that expenses do not reduce forfettario tax', async () => {
  await renderEstimate();

  expect(screen.getByText(/Expenses do not reduce your tax/)).toBeOnTheScreen();
});

test('omits that statement under regime ordinario', async () => {
  await renderEstimate('ordinario');

  expect(screen.queryByText(/Expenses do not reduce your tax/)).toBeNull();
});

test('opens the legal source of a rate', async () => {
  await renderEstimate();

  await pressButton('ATECO coefficient: × 78%');

  expect(screen.getByText('L. 190/2014, art. 1, c. 64')).toBeOnTheScreen();
});

test('returns from a sub-calculation', async () => {
  await renderEstimate();
  await pressButton('Income collected: €10,000');

  await pressButton('Back');

  expect(screen.getByText('How we got €2,423')).toBeOnTheScreen();
});

test('opens the transactions of a step on their own screen', async () => {
  const {onOpenScreen} = await renderEstimate();
  await pressButton('Income collected: €10,000');

  await pressButton('Recorded income: €10,000');

  expect(onOpenScreen).toHaveBeenCalledWith(expect.objectContaining({label: 'recordedRevenue'}));
});
