import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Text} from 'react-native';
import {renderScreen} from '../../../test/app/renderScreen';
import {Sheet} from './Sheet';

function ScreenWithSheets({openTitles}: {openTitles: string[]}) {
  return (
    <>
      <Text>Screen</Text>
      {['First', 'Second'].map(title => (
        <Sheet key={title} isOpen={openTitles.includes(title)} title={title} onClose={jest.fn()} />
      ))}
    </>
  );
}

function hasAncestorProp(text: string, propName: string, value: unknown): boolean {
  const element = screen.getByText(text, {includeHiddenElements: true});
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.props[propName] === value) {
      return true;
    }
  }
  return false;
}

function isHiddenFromTalkBack(text: string): boolean {
  return hasAncestorProp(text, 'importantForAccessibility', 'no-hide-descendants');
}

test('hides the screen behind an open sheet from TalkBack', () => {
  renderScreen(<ScreenWithSheets openTitles={['First']} />);

  expect(['Screen', 'First'].filter(isHiddenFromTalkBack)).toEqual(['Screen']);
});

test('hides a sheet behind a later one from TalkBack', () => {
  renderScreen(<ScreenWithSheets openTitles={['First']} />);

  screen.rerender(<ScreenWithSheets openTitles={['First', 'Second']} />);

  expect(['First', 'Second'].filter(isHiddenFromTalkBack)).toEqual(['First']);
});

test('exposes the screen again as soon as the sheet starts to close', () => {
  renderScreen(<ScreenWithSheets openTitles={['First']} />);

  screen.rerender(<ScreenWithSheets openTitles={[]} />);

  expect(screen.getByText('Screen')).toBeVisible();
});

test('announces its title when it opens', () => {
  renderScreen(<ScreenWithSheets openTitles={['Second']} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Second');
});
