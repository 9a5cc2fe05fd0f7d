/** Starts the real server and the preview on a database and ports of their own. */
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {expect} from '@playwright/test';
import getPort from 'get-port';

import {startMailServer} from './mail.mjs';
import {
  ROOT_DIRECTORY,
  prepareDatabase,
  runPython,
  selectTestDatabases,
  startPython,
} from '../../dev/backend.mjs';

const HEADSET_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e/headset');

const listViteArguments = (root, outputDirectory) => [
  root,
  '--logLevel',
  'error',
  '--outDir',
  outputDirectory,
];

const PREVIEW_ARGUMENTS = listViteArguments(
  'dev/preview',
  path.join(ROOT_DIRECTORY, 'build/e2e/preview'),
);
const HEADSET_ARGUMENTS = listViteArguments('headset', HEADSET_BUILD_DIRECTORY);

const waitForUrl = url =>
  expect(async () => expect((await fetch(url)).ok).toBe(true)).toPass({
    timeout: 120000,
    intervals: [250],
  });

const stopProcess = async child => {
  if (child.kill()) {
    await once(child, 'exit');
  }
};

const startServers = async () => {
  const [apiPort, previewPort, mailPort] = [
    await getPort(),
    await getPort(),
    await getPort(),
  ];
  selectTestDatabases(`mendway_e2e_${apiPort}`);
  Object.assign(process.env, {
    EMAIL_URL: `smtp://127.0.0.1:${mailPort}`,
    HEADSET_BUILD_DIRECTORY,
    PREVIEW_API_URL: `http://127.0.0.1:${apiPort}`,
    PREVIEW_URL: `http://127.0.0.1:${previewPort}`,
  });

  const viteOptions = {cwd: ROOT_DIRECTORY, stdio: 'inherit'};
  for (const viteArguments of [PREVIEW_ARGUMENTS, HEADSET_ARGUMENTS]) {
    execFileSync(
      'vite',
      ['build', ...viteArguments, '--emptyOutDir'],
      viteOptions,
    );
  }
  prepareDatabase();
  const mailServer = await startMailServer(mailPort);
  const children = [
    startPython([
      '-m',
      'uvicorn',
      'config.asgi:application',
      `--port=${apiPort}`,
      '--lifespan=off',
      '--log-level=warning',
    ]),
    startPython([
      '-m',
      'celery',
      '--app=config',
      '--quiet',
      'worker',
      '--pool=solo',
      '--loglevel=error',
    ]),
    spawn(
      'vite',
      [
        'preview',
        ...PREVIEW_ARGUMENTS,
        '--host=127.0.0.1',
        `--port=${previewPort}`,
      ],
      {...viteOptions, stdio: ['pipe', 'ignore', 'ignore']},
    ),
  ];
  await waitForUrl(`${process.env.PREVIEW_URL}/api/health`);

  return async () => {
    await Promise.all(children.map(stopProcess));
    mailServer.close();
    runPython(['-m', 'dev.database', 'drop']);
  };
};

export default startServers;
