import {createPathAllocator, toSafeName} from './filePaths';

test.each([
  ['Caffè dell’Università', 'Caffe-dell-Universita'],
  ['../../etc/passwd', 'etc-passwd'],
  ['a"\r\nb', 'a-b'],
  ['寿司', 'documento'],
])('reduces %j to %s', (text, expectedName) => {
  expect(toSafeName(text)).toBe(expectedName);
});

test('numbers a path that differs from an earlier one only in case', () => {
  const allocatePath = createPathAllocator();
  allocatePath('ricevute', 'Bar', '.jpg');

  expect(allocatePath('ricevute', 'BAR', '.jpg')).toBe('ricevute/BAR-2.jpg');
});
