import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';
import {assertNoDevelopmentModules} from './assertNoDevelopmentModules';

test.each(['dev/config.ts', 'test/fakes/memoryMailer.ts'])('rejects %s', modulePath => {
  expect(() => assertNoDevelopmentModules('ios', ['index.ts', modulePath])).toThrow(modulePath);
});

test('rejects an absolute path under dev/', () => {
  const modulePath = path.join(ROOT_DIRECTORY, 'dev/config.ts');

  expect(() => assertNoDevelopmentModules('ios', [modulePath])).toThrow('dev/config.ts');
});

test.each(['node_modules/library/dev/index.js', 'device.ts'])('accepts %s', modulePath => {
  expect(() => assertNoDevelopmentModules('ios', [modulePath])).not.toThrow();
});
