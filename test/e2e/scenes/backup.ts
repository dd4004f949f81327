import type { AppDriver, Scenes } from '../AppDriver';

const FIXTURE_PATH = 'test/fixtures/v1/backup.zip';

/** Starts on the Backup screen. `path` is the file that the user picks. */
export async function pickBackupFile(app: AppDriver, path: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(app.t('backup.restore'));
  await (await fileChooser).setFiles(path);
}

async function openBackupFile(app: AppDriver, path: string): Promise<void> {
  await app.openSettings(app.t('backup.title'));
  await pickBackupFile(app, path);
}

async function openHistory(app: AppDriver): Promise<void> {
  await app.startReading('genesis');
  await app.cycleParagraph(2);
  await app.press(app.t('reader.menu'));
  await app.press(app.t('reader.actions.goToParagraph'));
  await app.page.getByRole('textbox').fill('4');
  for (const key of ['book.go', 'reader.menu', 'history.title'] as const) await app.press(app.t(key));
  await app.page.getByRole('button', { name: / 4 / }).first().waitFor();
}

/** The scenes of backup, history and recovery. */
export const BACKUP_SCENES: Scenes = {
  backup: (app) => app.openSettings(app.t('backup.title')),
  async 'backup-progress'(app) {
    await app.openSettings(app.t('backup.title'));
    // The check waits for as long as the file chooser stays open.
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.press(app.t('backup.restore'));
    await fileChooser;
  },
  async 'backup-made'(app) {
    await app.openSettings(app.t('backup.title'), app.t('backup.save'));
    await app.waitForHeading(app.t('backup.shared.title'));
  },
  async 'backup-question'(app) {
    await openBackupFile(app, FIXTURE_PATH);
    await app.page.getByText(app.t('backup.questionMessage')).waitFor();
  },
  async 'backup-refused'(app) {
    await openBackupFile(app, 'package.json');
    await app.waitForHeading(app.t('backup.restoreFailures.notBackup.title'));
  },
  async 'backup-restored'(app) {
    await openBackupFile(app, FIXTURE_PATH);
    await app.press(app.t('backup.confirm'));
    await app.waitForHeading(app.t('backup.restored.title'));
  },
  history: openHistory,
  async 'history-empty'(app) {
    await openHistory(app);
    await app.press(app.t('history.clear'));
    await app.waitForHeading(app.t('history.clearQuestion'));
    await app.press(app.t('history.clear'));
    await app.waitForHeading(app.t('history.emptyTitle'));
  },
  async recovery(app) {
    await app.openBook('genesis');
    await app.page.getByText(app.t('book.start')).waitFor();
    await app.page.route('**/sections/*', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), paragraphs: [null] } });
    });
    await app.press(app.t('book.start'));
    await app.waitForHeading(app.t('recovery.title'));
  },
};
