import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, BackHandler, Dimensions, View} from 'react-native';
import {renderScreen} from '../../../test/app/renderScreen';
import {openTestRepository} from '../../../test/factories/repository';
import {FAKE_USER} from '../../../test/fakes/services';
import {Button} from '../../components/common/Button';
import {TermText} from '../../components/common/TermText';
import {GuideButton} from '../../components/guide/GuideButton';
import {GuideTarget} from '../../components/guide/GuideTarget';
import {AddRecordSheet} from '../../components/home/AddRecordSheet';
import {useReportGuideAction} from '../../contexts/GuideContext';
import {SessionContext} from '../../contexts/SessionContext';
import {GuideContainer} from './GuideContainer';
import {useGuideEntry} from './useGuideProgress';

type BackHandlerListener = Parameters<typeof BackHandler.addEventListener>[1];

function HomeStub() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reportGuideAction = useReportGuideAction();
  return (
    <>
      <GuideButton {...useGuideEntry()} />
      <GuideTarget id="addButton">
        <Button label="Add" onPress={() => setIsSheetOpen(true)} />
      </GuideTarget>
      <GuideTarget id="taxFigure">
        <TermText>INPS</TermText>
      </GuideTarget>
      <GuideTarget id="taxesTab" />
      <AddRecordSheet
        isOpen={isSheetOpen}
        onSelect={() => reportGuideAction('openForm')}
        onClose={() => setIsSheetOpen(false)}
      />
      <GuideContainer />
    </>
  );
}

function waitForTransitions() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await waitForTransitions();
}

/** Returns a function that calls the listeners as Android does: newest first, until one handles it. */
function mockBackButton() {
  const listeners = new Set<BackHandlerListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return async function pressBack() {
    await act(() => [...listeners].reverse().some(listener => listener()));
    await waitForTransitions();
  };
}

async function renderHome({fontScale = 1} = {}) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({width: 390, height: 844, scale: 3, fontScale});
  const repository = await openTestRepository();
  const saveRecord = jest.spyOn(repository, 'saveRecord');
  const measureInWindow = jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation(onMeasure => onMeasure(0, 0, 44, 44));
  const pressBack = mockBackButton();
  renderScreen(
    <SessionContext value={{...FAKE_USER, repository}}>
      <HomeStub />
    </SessionContext>,
  );
  await waitForTransitions();
  return {saveRecord, measureInWindow, pressBack};
}

async function openGuide(options?: {fontScale: number}) {
  const home = await renderHome(options);
  await pressControl('Guide');
  return home;
}

beforeEach(() => jest.useFakeTimers());

test('follows its target into a sheet without advancing', async () => {
  await openGuide();

  await pressControl('Add');

  expect(screen.getByText(/^Choose Income/)).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
});

test('advances when the user performs the action', async () => {
  await openGuide();
  await pressControl('Add');

  await pressControl(/^Income/);

  expect(screen.getByText('Step 2 of 5')).toBeOnTheScreen();
});

test('ignores an action while it is closed', async () => {
  const {saveRecord} = await renderHome();
  await pressControl('Add');

  await pressControl(/^Income/);

  expect(saveRecord).not.toHaveBeenCalled();
});

test('offers the way back when another sheet covers its target', async () => {
  await openGuide();

  await pressControl('INPS', 'link');

  expect(screen.getByRole('button', {name: 'Continue the guide'})).toBeOnTheScreen();
});

test('keeps Exit accessible to screen readers while a sheet is open', async () => {
  await openGuide();

  await pressControl('Add');

  expect(screen.getByRole('button', {name: 'Exit the guide'})).toBeVisible();
});

test.each([
  [1, 'card'],
  [2, 'bar'],
])('at a font scale of %d shows the %s', async (fontScale, expected) => {
  await openGuide({fontScale});

  const cardTitle = screen.queryByRole('heading', {name: 'Start with a payment'});
  expect(cardTitle ? 'card' : 'bar').toBe(expected);
});

test('announces the step to screen readers', async () => {
  await openGuide();

  await waitForTransitions();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 1 of 5\. Start with a payment\. Tap \+/),
  );
});

test('exits on Android’s back button, and leaves an open sheet open', async () => {
  const {pressBack} = await openGuide();
  await pressControl('Add');

  await pressBack();

  expect(screen.queryByText('Step 1 of 5', {includeHiddenElements: true})).toBeNull();
  expect(screen.getByRole('button', {name: /^Income/})).toBeOnTheScreen();
});

test('returns Android’s back button to the sheet after exiting', async () => {
  const {pressBack} = await openGuide();
  await pressControl('Add');
  await pressBack();

  await pressBack();

  expect(screen.queryByRole('button', {name: /^Income/})).toBeNull();
});

test('exits even if saving the progress fails', async () => {
  const {saveRecord} = await openGuide();
  saveRecord.mockRejectedValue(new Error('disk is full'));

  await pressControl('Exit the guide');

  expect(screen.queryByText('Step 1 of 5')).toBeNull();
});

test('stops measuring after it exits', async () => {
  const {measureInWindow} = await openGuide();
  await pressControl('Exit the guide');
  measureInWindow.mockClear();

  await waitForTransitions();

  expect(measureInWindow).not.toHaveBeenCalled();
});

describe('after skipping every step', () => {
  async function skipAllSteps() {
    const home = await openGuide();
    for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
      await pressControl('Skip this step');
    }
    return home;
  }

  test('has saved nothing but its progress', async () => {
    const {saveRecord} = await skipAllSteps();

    const collections = new Set(saveRecord.mock.calls.map(([collection]) => collection));

    expect([...collections]).toEqual(['guideProgress']);
  });

  test('restarts from the completion state', async () => {
    await skipAllSteps();

    await pressControl('Start again');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('restarts from Home', async () => {
    await skipAllSteps();
    await pressControl('Done');

    await pressControl('Guide');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });
});
