import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Ignored by git. Holds bundles, logs and test output. */
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');
