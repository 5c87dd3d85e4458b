import '../jest/nativeModuleMocks';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

jest.mock('../../firebase.options.json', () => ({
  apiKey: 'key',
  appId: 'app',
  projectId: 'demo-release',
}));

test('index.ts mounts the app with the phone adapters', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const RootComponent = registerComponent.mock.calls.find(([name]) => name === 'Daparte')![1]();

  render(<RootComponent />);

  expect(
    await screen.findByText('See what is really yours', {}, {timeout: 30_000}),
  ).toBeOnTheScreen();
});
