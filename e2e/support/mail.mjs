/** A local SMTP server. It stores each recipient's messages in a file that any worker can read. */
import {once} from 'node:events';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import {expect} from '@playwright/test';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import {ROOT_DIRECTORY} from '../../dev/backend.mjs';

const MAIL_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e/mail');

const storeMessage = async (stream, session, onStored) => {
  const {subject, text} = await simpleParser(stream);
  const mailboxPath = path.join(
    MAIL_DIRECTORY,
    session.envelope.rcptTo[0].address,
  );
  writeFileSync(mailboxPath, `${JSON.stringify({subject, text})}\n`, {
    flag: 'a',
  });
  onStored();
};

export const startMailServer = async port => {
  rmSync(MAIL_DIRECTORY, {recursive: true, force: true});
  mkdirSync(MAIL_DIRECTORY, {recursive: true});
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: storeMessage,
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
};

const listMessages = recipient => {
  const mailboxPath = path.join(MAIL_DIRECTORY, recipient);
  const lines = existsSync(mailboxPath)
    ? readFileSync(mailboxPath, 'utf8').split('\n')
    : [];
  return lines.slice(0, -1).map(line => JSON.parse(line));
};

/** Waits for the message at `index` among those to `recipient`, and returns its {subject, text}. */
export const waitForMail = async (recipient, index = 0) => {
  await expect
    .poll(() => listMessages(recipient).length)
    .toBeGreaterThan(index);
  return listMessages(recipient)[index];
};

/** Waits for the message at `index`, and returns the password code in it. */
export const waitForPasswordCode = async (recipient, index = 0) =>
  (await waitForMail(recipient, index)).text.match(/\b[A-Z2-9]{8}\b/)[0];
