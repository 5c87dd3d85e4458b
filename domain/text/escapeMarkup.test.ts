import {escapeMarkup} from './escapeMarkup';

test('escapes every character that is significant in markup', () => {
  expect(escapeMarkup('<a b="c">\'&')).toBe('&lt;a b=&quot;c&quot;&gt;&#39;&amp;');
});
