import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {OUTPUT_DIRECTORY, ROOT_DIRECTORY} from '../paths';
import {assertNoDevelopmentModules} from './assertNoDevelopmentModules';

const MAX_BYTECODE_MEGABYTES = 7.5;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const REACT_NATIVE_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the paths of the bundled modules. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  // As in the Gradle and Xcode builds, minification is left to hermesc.
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(BUNDLE_DIRECTORY, platform)}`,
  ];
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, 'bundle', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const executable = HERMESC_BY_HOST[process.platform];
  if (!executable) {
    throw new Error(`hermes-compiler has no executable for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', executable),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return fs.statSync(bytecodePath).size;
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.bundle`);
  const modulePaths = buildBundle(platform, bundlePath);
  assertNoDevelopmentModules(platform, modulePaths);

  const megabytes = compileBytecode(bundlePath) / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes.toFixed(2)} MB of bytecode`);
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

fs.mkdirSync(BUNDLE_DIRECTORY, {recursive: true});
checkBundle('ios');
checkBundle('android');
