import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {nativeModules} from '../../../../test/jest/nativeModuleMocks';
import {PhoneHtmlView} from './PhoneHtmlView';

const {shouldStartLoadWithLockIdentifier} = nativeModules.RNCWebViewModule;

function renderView() {
  render(<PhoneHtmlView html="<h1>Fattura</h1>" title="Invoice preview" />);
  return screen.getByLabelText('Invoice preview');
}

function requestNavigation(url: string): void {
  fireEvent(renderView(), 'shouldStartLoadWithRequest', {nativeEvent: {url, lockIdentifier: 1}});
}

test('disables scripts', () => {
  expect(renderView()).toHaveProp('javaScriptEnabled', false);
});

test('loads the inline document', () => {
  requestNavigation('about:blank');

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(true, 1);
});

test.each(['https://example.com', 'tel:123'])('does not follow a link to %s', url => {
  requestNavigation(url);

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 1);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
