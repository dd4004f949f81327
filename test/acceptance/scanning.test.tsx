import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createRecognizer } from '@/domain/ocr/recognizer';
import { createNodeRuntime } from '@/tools/ocr/nodeRuntime';

import {
  flushUpdates,
  getParagraphLabel,
  launchApp,
  pressButton,
  pressButtons,
  setConnected,
} from '../driver';
import { createPhone } from '../fakes/phone';
import { renderPagePng } from '../fakes/renderedPage';

const PARAGRAPH =
  'יסוד החסידות ושורש העבודה התמימה הוא שיתברר ויתאמת אצל האדם מה חובתו בעולמו ולמה צריך שישים מבטו ומגמתו בכל אשר הוא עמל כל ימי חייו';
const RECOGNITION_TIMEOUT_MS = 50_000;

let directory;
beforeEach(() => (directory = mkdtempSync(join(tmpdir(), 'nekudot-scan-'))));
afterEach(() => rmSync(directory, { recursive: true }));

/** A phone with the real recogniser and models, whose camera photographs `photo`. */
function createRecognizingPhone(photo) {
  const phone = createPhone();
  phone.scanning.queuePhotoFile(photo);
  phone.services.recognizer = createRecognizer(createNodeRuntime());
  phone.services.scanFileStore.getFileUri = async (fileName) => {
    const path = join(directory, fileName);
    writeFileSync(path, phone.scanning.fileStore.files.get(fileName));
    return path;
  };
  return phone;
}

it('acceptance check 7: a page photographed in airplane mode is recognised and saved, with no network call', async () => {
  const photo = await renderPagePng([{ heading: 'פרק ראשון', level: 1 }, { paragraph: PARAGRAPH }]);
  const phone = await launchApp(createRecognizingPhone(photo));
  await screen.findByRole('button', { name: /^Tanakh/ });
  await flushUpdates();
  await setConnected(phone, false);
  phone.server.requestPaths.length = 0;
  const otherChannels = [
    jest.spyOn(globalThis, 'fetch'),
    jest.spyOn(Socket.prototype, 'connect'),
    jest.spyOn(phone.services.transport, 'requestRange'),
  ];

  await pressButtons('Add a book', /^Photograph/, 'Take photo');
  await screen.findByLabelText(/^Readable/, {}, { timeout: RECOGNITION_TIMEOUT_MS });
  await pressButtons('Done', 'Save to My scans');
  await pressButton('Start reading');

  expect(await screen.findByLabelText('End of פרק ראשון. 1 paragraph.')).toBeOnTheScreen();
  expect(getParagraphLabel(1)).toBe(PARAGRAPH);
  expect(phone.server.requestPaths).toEqual([]);
  expect(otherChannels.flatMap((channel) => channel.mock.calls)).toEqual([]);
});
