import {spawn, spawnSync} from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const PYTHON_COMMAND = ['-C', 'backend', 'run', 'python'];

// The root is on the path, so that the server's Python can import dev/ and e2e/.
const buildOptions = options => ({
  cwd: ROOT_DIRECTORY,
  env: {...process.env, PYTHONPATH: ROOT_DIRECTORY},
  stdio: 'inherit',
  ...options,
});

/** Starts the server's Python with `pythonArguments`, and returns the child process. */
export const startPython = (pythonArguments, options) =>
  spawn(
    'poetry',
    [...PYTHON_COMMAND, ...pythonArguments],
    buildOptions(options),
  );

/** Runs the server's Python. If it fails, it has printed why, and this process exits too. */
export const runPython = pythonArguments => {
  const {error, status} = spawnSync(
    'poetry',
    [...PYTHON_COMMAND, ...pythonArguments],
    buildOptions(),
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

const replacePath = (url, pathname) =>
  Object.assign(new URL(url), {pathname}).href;

/** Points later child processes at `databaseName`, and at the test Redis database. */
export const selectTestDatabases = databaseName => {
  const {DATABASE_URL, REDIS_URL, TEST_REDIS_DATABASE} = process.env;
  Object.assign(process.env, {
    DATABASE_URL: replacePath(DATABASE_URL, databaseName),
    REDIS_URL: replacePath(REDIS_URL, TEST_REDIS_DATABASE),
  });
};

export const prepareDatabase = () => {
  runPython(['-m', 'dev.database', 'create']);
  runPython(['manage.py', 'migrate', '--verbosity', '0']);
};

export const loadDemoData = () =>
  runPython([
    'manage.py',
    'shell',
    '--no-imports',
    '--command',
    'from dev.demo_data import load_demo_data; load_demo_data()',
  ]);
