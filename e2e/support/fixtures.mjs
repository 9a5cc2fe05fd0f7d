import {createInterface} from 'node:readline';

import {test as baseTest, expect} from '@playwright/test';

import {createClinicAdmin, createPatient} from './api.mjs';
import {startPython} from '../../dev/backend.mjs';

export const TABLET_VIEWPORT = {width: 1180, height: 820};

export const test = baseTest.extend({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),

  /** Runs a management command, and resolves to its output. */
  runCommand: [
    async ({}, provide) => {
      const child = startPython(
        [
          'manage.py',
          'shell',
          '--no-imports',
          '--command',
          'from e2e.support.command_runner import run_commands; run_commands()',
        ],
        {stdio: ['pipe', 'pipe', 'inherit']},
      );
      const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
      await provide(async commandArguments => {
        child.stdin.write(`${JSON.stringify(commandArguments)}\n`);
        return JSON.parse((await lines.next()).value);
      });
      child.stdin.end();
    },
    {scope: 'worker'},
  ],

  /** The admin of a new clinic. */
  therapist: async ({runCommand}, provide) =>
    provide(await createClinicAdmin(runCommand)),

  /** An invited patient of that clinic. */
  patient: async ({therapist}, provide) =>
    provide(await createPatient(therapist)),

  /** Fails its test on an uncaught error in the app. */
  page: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },

  /** A page on a second device. */
  secondPage: async ({browser}, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export {expect};
