import { act, screen, waitFor } from '@testing-library/react-native';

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
    'Cut off: top, left. Page 1. Lift the phone higher and retake it.',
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

  await pressButton('Turn on torch');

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

it('leaves the cursor on the status of a photo that was retaken from the review', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildPage('readable'));
  await screen.findByLabelText(/^Readable/);
  await pressButtons('Done', 'Retake page 1');

  await takePhoto(phone, buildPage('unclear'));
  await screen.findByLabelText(/^Hard to read. Page 1. Hold/);
  await screen.findByLabelText('Save to My scans', { includeHiddenElements: true });
  await act(() => new Promise(requestAnimationFrame));

  expect(getFocusedLabel()).toMatch(/^Hard to read. Page 1/);
});

it('deletes the file of a deleted page', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildPage('readable'));
  await screen.findByLabelText(/^Readable/);

  await pressButtons('Delete page 1', 'Delete');

  await screen.findByLabelText('Deleted page 1.');
  expect(phone.scanning.fileStore.files.size).toBe(0);
});

it('keeps a photo until its deletion is confirmed', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildPage('readable'));
  await screen.findByLabelText(/^Readable/);

  await pressButtons('Delete page 1', 'Cancel');

  expect(await screen.findByRole('button', { name: 'Page 1, Readable' })).toBeOnTheScreen();
});

it('offers the retake of a bad photo directly after its status', async () => {
  const phone = await openCamera();

  await takePhoto(phone, buildPage('unclear'));
  await screen.findByLabelText(/^Hard to read/);

  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Turn on torch',
    'Take photo',
    'Done',
    'Retake page 1',
    'Page 1, Hard to read',
    'Retake page 1',
    'Delete page 1',
  ]);
});

it('names the page to retake after a photo that was not kept', async () => {
  const phone = await openCamera();
  await takePhoto(phone, buildPage('readable'));
  await screen.findByLabelText(/^Readable/);
  await pressButton('Take photo');
  await screen.findByLabelText(/^That photo was not kept/);

  await pressButton('Retake page 1');

  expect(await screen.findByLabelText('The next photo replaces page 1.')).toBeOnTheScreen();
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
