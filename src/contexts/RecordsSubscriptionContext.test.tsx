import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {buildIncomeInput, openTestRepository, USER_ID} from '../../test/factories/repository';
import {useRecords} from '../hooks/useRecords';
import {RecordsSubscriptionProvider} from './RecordsSubscriptionContext';
import {SessionContext} from './SessionContext';

function TransactionCount() {
  return <Text>{useRecords('transactions').length} saved</Text>;
}

async function renderCountAndSaveIncome(initialProps: {isPaused: boolean}) {
  const repository = await openTestRepository();
  const session = {userId: USER_ID, email: 'user@example.com', repository};
  // A constant element renders again only when its subscription notifies it.
  const children = <TransactionCount />;
  const buildTree = (isPaused: boolean) => (
    <SessionContext value={session}>
      <RecordsSubscriptionProvider isPaused={isPaused}>{children}</RecordsSubscriptionProvider>
    </SessionContext>
  );
  render(buildTree(initialProps.isPaused));
  await act(() => repository.saveRecord('transactions', buildIncomeInput('income-1')));
  return {resumeSubscription: () => screen.rerender(buildTree(false))};
}

test('renders a change while not paused', async () => {
  await renderCountAndSaveIncome({isPaused: false});

  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});

test('does not render a change while paused', async () => {
  await renderCountAndSaveIncome({isPaused: true});

  expect(screen.getByText('0 saved')).toBeOnTheScreen();
});

test('renders the missed changes on resuming', async () => {
  const {resumeSubscription} = await renderCountAndSaveIncome({isPaused: true});

  resumeSubscription();

  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});
