import fs from 'node:fs';
import path from 'node:path';
import * as esbuild from 'esbuild';
import functionsPackage from '../../functions/package.json';
import type {RegisterCleanup} from '../launcher/runLauncher';
import {ROOT_DIRECTORY} from '../paths';

/** Bundles the development entry point of the functions, and again after each source change. */
export async function bundleFunctions(registerCleanup: RegisterCleanup): Promise<void> {
  // Not under .dev/, because the emulator does not reload files in a dot directory.
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dev/functions/lib');
  fs.mkdirSync(bundleDirectory, {recursive: true});
  fs.writeFileSync(
    path.join(bundleDirectory, 'package.json'),
    JSON.stringify({main: 'index.js', dependencies: functionsPackage.dependencies}),
  );
  const context = await esbuild.context({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/functions/index.ts')],
    outfile: path.join(bundleDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
  });
  registerCleanup(() => context.dispose());
  await context.rebuild();
  await context.watch();
}
