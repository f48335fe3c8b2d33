import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CapturedPage } from '../../apps/mobile/src/features/reports/preview/captured-page';
import { WeightChart } from '../../apps/mobile/src/features/weights/weight-chart';
import { createDocumentPrinter } from '../../apps/mobile/src/platform/native/document-printer';
import { createSampleHousehold } from '../../dev/sample-data/sample-household';
import { resetFileSystem } from './doubles/file-system';
import { advanceTimers, enterText, pressControl, renderApp } from './support/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { rows, pets } = createSampleHousehold('2027-01-07T09:00');

const openUrl = (url) => renderApp({ url, rows, printer: createDocumentPrinter() });
const openEventsReport = () => openUrl(`/pets/${pets.pip.id}/report?section=events`);

async function emitLayout(componentType) {
  const layout = { x: 0, y: 0, width: 320, height: 200 };
  fireEvent(screen.UNSAFE_getByType(componentType).children[0], 'layout', {
    nativeEvent: { layout },
  });
  await advanceTimers();
}

function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return {
    name: decodeURIComponent(uri.split('/').pop()),
    mimeType,
    content: new File(uri).textSync(),
  };
}

// The modules' own files are unreadable, as in Expo Go on Android.
beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ base64 }) => ({
    uri: 'file:///unreadable/5F1C.pdf',
    ...(base64 && { base64: btoa('PDF') }),
  }));
  captureRef.mockImplementation(async (_view, { result }) =>
    result === 'base64' ? btoa('PNG') : 'file:///unreadable/9A2B.png',
  );
});

afterEach(() => {
  for (const mock of [printAsync, printToFileAsync, shareAsync, captureRef]) mock.mockReset();
  resetFileSystem();
});

it('acceptance check 12: a Health report is previewed and sent to expo-print', async () => {
  await openUrl('/reports');
  await pressControl('Health', 'radio');
  await pressControl(/^Pet: /);
  await pressControl('Miso', 'radio');
  await pressControl('Preview report');
  await pressControl('Print');

  expect(printAsync).toHaveBeenCalledTimes(1);
  const [{ html, ...options }] = printAsync.mock.lastCall;
  expect(options).toEqual({
    width: 612,
    height: 792,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
  for (const text of ['Flea treatment', 'Rabies booster', 'Dental cleaning', '$555.50']) {
    expect(screen.getAllByText(text, { exact: false })[0]).toBeVisible();
    expect(html).toContain(text);
  }
});

it('reports a failed print job, PDF or image, but not a closed print sheet', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openEventsReport();
  // Android resolves as soon as its print sheet opens.
  if (Platform.OS === 'ios') printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await pressControl('Print');
  expect(screen.queryByText(/Couldn’t print/)).toBeNull();

  printAsync.mockRejectedValueOnce({ code: 'ERR_PDF_NOT_RENDERED' });
  await pressControl('Print');
  expect(screen.getByText(/Couldn’t print/)).toBeVisible();

  printToFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Share PDF');
  expect(screen.getByText(/Couldn’t make the PDF/)).toBeVisible();

  captureRef.mockRejectedValueOnce(new Error('Failed to snapshot view'));
  await pressControl('Share page 1 as an image');
  await emitLayout(CapturedPage);
  expect(screen.getByText(/Couldn’t make the image/)).toBeVisible();
  expect(screen.UNSAFE_queryByType(CapturedPage)).toBeNull();
  expect(shareAsync).not.toHaveBeenCalled();
  warn.mockRestore();
});

it("shares the PDF and a page's image under the report's name", async () => {
  await openEventsReport();

  await pressControl('Share PDF');
  expect(printToFileAsync.mock.lastCall[0].html).toContain('Flight cage');
  expect(readSharedFile()).toEqual({
    name: 'Pip Events report 2027-01-07.pdf',
    mimeType: 'application/pdf',
    content: 'PDF',
  });

  await pressControl('Share page 1 as an image');
  expect(captureRef).not.toHaveBeenCalled();
  await emitLayout(CapturedPage);
  expect(readSharedFile()).toEqual({
    name: 'Pip Events report 2027-01-07 page 1.png',
    mimeType: 'image/png',
    content: 'PNG',
  });
  expect(screen.UNSAFE_queryByType(CapturedPage)).toBeNull();
});

it('adds a weight in grams, and shows a tapped point', async () => {
  await openUrl(`/pets/${pets.pip.id}?tab=weights`);
  await pressControl(/^g$/, 'radio');
  await pressControl('Add weight');
  expect(screen.getByLabelText('Weight').props).toMatchObject({
    autoFocus: true,
    inputMode: 'decimal',
  });
  await enterText('Weight', '36');
  await pressControl('Save');
  expect(screen.getByText('Up 1 g since Jan 4')).toBeVisible();

  await emitLayout(WeightChart);
  fireEvent(screen.getByLabelText(/^Weight chart: 6 weights/), 'responderRelease', {
    nativeEvent: { locationX: 0, locationY: 50 },
  });
  expect(screen.getByText('Sep 6, 2026 · 34 g')).toBeVisible();
});

it.each([
  ['one pet', `/pets/${pets.miso.id}?tab=costs`],
  ['all pets', '/costs'],
])('opens a record from the costs of %s', async (_scope, url) => {
  await openUrl(url);
  await pressControl(/^Grooming/);
  await pressControl(/^Summer clip/);
  expect(screen.getByLabelText('Cost')).toHaveDisplayValue('90.00');
});

it('keeps the title of a cost type whose last cost is deleted', async () => {
  await openUrl(`/pets/${pets.pip.id}?tab=costs`);
  await pressControl(/^Supplies/);
  await pressControl(/^Flight cage/);
  await pressControl(/^Delete/);
  expect(screen.getByRole('heading', { name: 'Supplies' })).toBeVisible();
  expect(screen.getByText('Nothing recorded yet')).toBeVisible();
});

it.each(['/costs/detail?typeId=unknown', '/reports/preview?petIds=unknown'])(
  'shows "not found" at %s',
  async (url) => {
    await openUrl(url);
    expect(screen.getByRole('heading', { name: /not found/i })).toBeVisible();
  },
);
