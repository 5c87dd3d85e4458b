import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {RecordList} from './RecordList';

// FlashList lays its rows out on timers, which `findBy` queries then advance inside `act`.
jest.useFakeTimers();

function NameList({names}: {names: string[]}) {
  return <RecordList data={names} renderItem={({item}) => <Text>{item}</Text>} />;
}

async function findLayoutHandler(text: string) {
  let element = (await screen.findByText(text)).parent;
  while (element && !element.props.onLayout) {
    element = element.parent;
  }
  return element?.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', async () => {
  render(<NameList names={['Aurora', 'Nordlicht']} />);
  const handleLayout = await findLayoutHandler('Nordlicht');

  screen.rerender(<NameList names={['Aurora']} />);

  expect(() => handleLayout({nativeEvent: {layout: {width: 390, height: 60}}})).not.toThrow();
});
