/**
 * Prepares the development database and starts every process. Ctrl-C stops them
 * all. With --in-memory, one process replaces the API, Celery, PostgreSQL and Redis.
 */
import {readFileSync} from 'node:fs';

import concurrently from 'concurrently';

import {ROOT_DIRECTORY, loadDemoData, prepareDatabase} from './backend.mjs';

const SERVER_COMMANDS = {
  api: 'poetry -C backend run uvicorn config.asgi:application --port 8000 --reload --lifespan off --log-level warning',
  celery:
    'poetry -C backend run celery --app config --quiet worker --beat --pool solo --loglevel warning',
};
const IN_MEMORY_SERVER_COMMANDS = {
  api: 'poetry -C backend run python -m dev.in_memory_server 8000',
};
const CLIENT_COMMANDS = {
  headset: 'vite dev/headset --port 5174 --strictPort --logLevel warn',
  metro: 'npm run --silent start --workspace mobile -- --no-interactive',
  preview: 'vite dev/preview --port 5173 --strictPort --logLevel warn',
};

const printAddressesAndLogins = () => {
  const accounts = JSON.parse(
    readFileSync(new URL('accounts.json', import.meta.url)),
  );
  console.log('App preview  http://localhost:5173');
  console.log('Headset      http://localhost:5174 (emulated)');
  console.log('API          http://localhost:8000');
  console.table(accounts.therapists, [
    'email',
    'password',
    'clinicName',
    'isAdmin',
  ]);
  console.table(accounts.patients);
};

const isInMemory = process.argv.includes('--in-memory');
const commands = {
  ...(isInMemory ? IN_MEMORY_SERVER_COMMANDS : SERVER_COMMANDS),
  ...CLIENT_COMMANDS,
};

if (!isInMemory) {
  prepareDatabase();
  loadDemoData();
}
printAddressesAndLogins();

const {result} = concurrently(
  Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    env: {PYTHONPATH: ROOT_DIRECTORY},
  })),
  {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure'],
    prefixColors: 'auto',
  },
);
result.catch(() => {
  process.exitCode = 1;
});
