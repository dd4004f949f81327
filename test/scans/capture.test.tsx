import { screen, waitFor } from '@testing-library/react-native';

import { ScanInputError } from '@/domain/ocr/errors';

import { getFocusedLabel, pressButton, pressButtons } from '../driver';
import { openCamera, takePhoto } from './driver';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

const buildPage = (legibility, cutOffEdges = []) =>
  buildRecognizedPage(['שלום'], { quality: { legibility, cutOffEdges } });

it.each([
  [buildPage('readable'), 'Readable. Page 1. Take the next page, or press Done.'],
  [buildPage('unclear'), 'Hard to read. Page 1. Hold the phone still, add light, and retake it.'],
  [
    buildPage('readable', ['top', 'left']),
    'Cut off at the top, the left. Page 1. Lift the phone higher and retake it.',
  ],
  [
    buildRecognizedPage([]),
    'No Hebrew text found. Page 1. Point the camera at the page, add light, and retake it.',
  ],
  [new ScanInputError('corruptImage', 'truncated'), 'Could not be read. Page 1. Retake it.'],
])('puts the status on a photo under the cursor (%#)', async (result, expectedLabel) => {
  const phone = await openCamera();

  await takePhoto(phone, result);

  await waitFor(() => expect(getFocusedLabel()).toBe(expectedLabel));
});

it('turns the torch on', async () => {
  const phone = await openCamera();

  await pressButton('Turn the torch on');

  expect(phone.scanning.isTorchOn).toBe(true);
});

it('replaces a retaken page where it stands', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildRecognizedPage(['מטושטש']));
  await screen.findByLabelText(/^Readable. Page 1/);
  await takePhoto(phone, buildRecognizedPage(['שני']));
  await screen.findByLabelText(/^Readable. Page 2/);

  await pressButton('Retake page 1');
  await takePhoto(phone, buildRecognizedPage(['ראשון']));
  await screen.findByLabelText(/^Readable. Page 1/);
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'ראשון' })).toBeOnTheScreen();
});

it('deletes the file of a deleted page', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildPage('readable'));
  await screen.findByLabelText(/^Readable/);

  await pressButton('Delete page 1');

  await waitFor(() => expect(phone.scanning.fileStore.files.size).toBe(0));
});

it('says so when a photo is not kept', async () => {
  await openCamera();

  await pressButton('Take photo');

  expect(await screen.findByLabelText(/^That photo was not kept/)).toBeOnTheScreen();
});

describe('with the camera refused', () => {
  const createRefusingPhone = () => {
    const phone = createPhone();
    phone.scanning.cameraPermission = 'denied';
    return phone;
  };

  it('opens Settings', async () => {
    const phone = await openCamera(createRefusingPhone());

    await pressButton('Open Settings');

    expect(phone.scanning.settingsOpenCount).toBe(1);
  });

  it('imports a PDF instead', async () => {
    const phone = await openCamera(createRefusingPhone());
    phone.scanning.queuePdf([buildRecognizedPage(['שלום'])]);

    await pressButtons('Import PDF');

    expect(await screen.findByRole('button', { name: 'שלום' })).toBeOnTheScreen();
  });
});

it('reports a bad photo although the next one was taken before its result', async () => {
  const phone = await openCamera();
  phone.scanning.suspendRecognition();
  await takePhoto(phone, buildPage('unclear'));
  await screen.findByText(/^Checking. Page 1/);
  await takePhoto(phone, buildPage('readable'));
  await screen.findByText(/^Checking. Page 2/);

  phone.scanning.resumeRecognition();

  await waitFor(() => expect(getFocusedLabel()).toBe('Readable. Page 2. Still to retake: page 1.'));
});
