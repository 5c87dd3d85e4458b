import {signInCodeSchema} from './signInCode';

test('removes white space from a pasted code', () => {
  expect(signInCodeSchema.parse(' 012 345\n')).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('rejects the code "%s"', text => {
  expect(signInCodeSchema.safeParse(text).error?.issues[0]?.message).toBe('signInCodeFormat');
});
