import { join } from 'node:path';

import getPort from 'get-port';

import { REPOSITORY_ROOT } from '@/dev/stack/environment';
import { buildLoopbackUrl, LOOPBACK_HOST } from '@/dev/stack/network';
import type { ProcessGroup } from '@/dev/stack/ProcessGroup';

import { TEST_LOGIN } from './login';

const MAILDEV_PATH = join(REPOSITORY_ROOT, 'node_modules/.bin/maildev');

interface MailCatcher {
  inboxUrl: string;
  /** The environment variables that make the server send its mail here. */
  settings: Record<string, string>;
}

/** Starts MailDev, which keeps every mail and shows it in a web inbox. */
export async function startMailCatcher(processes: ProcessGroup): Promise<MailCatcher> {
  const smtpPort = await getPort({ host: LOOPBACK_HOST });
  const inboxPort = await getPort({ host: LOOPBACK_HOST });
  processes.start('mail catcher', process.execPath, [
    MAILDEV_PATH,
    '--silent',
    `--ip=${LOOPBACK_HOST}`,
    `--smtp=${smtpPort}`,
    `--web-ip=${LOOPBACK_HOST}`,
    `--web=${inboxPort}`,
  ]);
  const inboxUrl = buildLoopbackUrl(inboxPort);
  await processes.waitUntilReady(inboxUrl);
  return {
    inboxUrl,
    settings: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      MAIL_FROM: 'Nekudot <nekudot@example.org>',
      MAIL_TO: TEST_LOGIN.email,
    },
  };
}
