import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

/** Throws if a path, absolute or relative to the repository root, is under dev/ or test/. */
export function assertNoDevelopmentModules(bundleName: string, modulePaths: string[]): void {
  const developmentPaths = modulePaths
    .map(modulePath => path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, modulePath)))
    .filter(relativePath =>
      DEVELOPMENT_DIRECTORIES.some(directory => relativePath.startsWith(directory + path.sep)),
    );
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
