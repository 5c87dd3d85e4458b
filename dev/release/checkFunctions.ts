import {execFileSync, execSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {NO_METADATA_ENVIRONMENT} from '../backend/environment';
import {PROJECT_ID} from '../config';
import {ROOT_DIRECTORY} from '../paths';
import {assertNoDevelopmentModules} from './assertNoDevelopmentModules';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
const DEPLOYED_PATHS = ['lib', 'package.json', 'package-lock.json', '.npmrc'];
const LOAD_TIMEOUT_MS = 60_000;

/** Runs the deployment's own bundle script, and returns the paths of the bundled modules. */
function buildBundle(metafilePath: string): string[] {
  execSync(`npm run --silent bundle -- --log-level=warning --metafile="${metafilePath}"`, {
    cwd: FUNCTIONS_DIRECTORY,
    stdio: 'inherit',
  });
  const {inputs} = JSON.parse(fs.readFileSync(metafilePath, 'utf8'));
  return Object.keys(inputs).map(inputPath => path.resolve(FUNCTIONS_DIRECTORY, inputPath));
}

function installDeployment(directory: string): void {
  for (const deployedPath of DEPLOYED_PATHS) {
    fs.cpSync(path.join(FUNCTIONS_DIRECTORY, deployedPath), path.join(directory, deployedPath), {
      recursive: true,
    });
  }
  execSync('npm ci --omit=dev --no-audit --no-fund', {cwd: directory, stdio: 'inherit'});
}

/** The environment holds no setting, so a module that reads one at load time fails here. */
function listFunctionNames(directory: string): string[] {
  const output = execFileSync(
    process.execPath,
    ['--print', 'JSON.stringify(Object.keys(require("./")))'],
    {
      cwd: directory,
      env: {...NO_METADATA_ENVIRONMENT, GCLOUD_PROJECT: PROJECT_ID},
      encoding: 'utf8',
      timeout: LOAD_TIMEOUT_MS,
    },
  );
  return JSON.parse(output);
}

// Outside the workspace, an undeclared dependency cannot resolve to a hoisted package.
const deploymentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'daparte-functions-'));
try {
  assertNoDevelopmentModules('functions', buildBundle(path.join(deploymentDirectory, 'meta.json')));
  installDeployment(deploymentDirectory);
  const functionNames = listFunctionNames(deploymentDirectory);
  if (functionNames.length === 0) {
    throw new Error('The functions bundle has no exports');
  }
  console.log(`${functionNames.length} functions: ${functionNames.join(', ')}`);
} finally {
  fs.rmSync(deploymentDirectory, {recursive: true, force: true});
}
