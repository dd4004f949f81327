import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressButtons, typeText } from '../driver';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

export const buildHeading = (text, relativeSize) => ({ text, heading: { relativeSize } });

export const TWO_LEVEL_PAGES = [
  buildRecognizedPage([
    buildHeading('שער הזהירות', 2),
    buildHeading('פרק א', 1.4),
    'יסוד החסידות',
    'ושורש העבודה',
  ]),
  buildRecognizedPage([buildHeading('פרק ב', 1.4), 'ענין הזהירות']),
];

/** Launches the app and imports a PDF named Sefer, whose pages give `results`. */
export async function importPdf(results, phone = createPhone()) {
  phone.scanning.queuePdf(results);
  await launchApp(phone);
  await pressButtons('Add a book', /^Import PDF/);
  return phone;
}

/** Ends on the book's page. */
export async function saveScan(results = TWO_LEVEL_PAGES, phone = createPhone()) {
  await importPdf(results, phone);
  await pressButton('Save to My scans');
  await screen.findByRole('button', { name: 'Start reading' });
  return phone;
}

/** Starts and ends on the book's page. */
export async function renameScan(title) {
  await pressButtons('Menu', 'Rename');
  await typeText('Name', title);
  await pressButton('Save');
  await screen.findByRole('heading', { name: new RegExp(`^${title}`) });
}

export async function openCamera(phone = createPhone()) {
  await launchApp(phone);
  await pressButtons('Add a book', /^Photograph/);
  return phone;
}

export async function takePhoto(phone, result) {
  phone.scanning.queuePhotos(result);
  await pressButton('Take photo');
}
