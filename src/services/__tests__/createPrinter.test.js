import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { createPrinter } from 'services/createPrinter';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));

function printInRegion(regionCode) {
  getLocales.mockReturnValue([{ regionCode }]);
  return createPrinter().printToFile({ html: '<p>Report</p>', baseName: 'report', marginPoints: 40 });
}

it('resolves with a PDF file to share', async () => {
  expect(await printInRegion('US')).toEqual({
    uri: 'file:///cache/Print/1.pdf',
    fileName: 'report.pdf',
    mimeType: 'application/pdf',
  });
});

it.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('uses the page size of regionCode=%s', async (regionCode, expectedSize) => {
  await printInRegion(regionCode);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
});

it('sets all four margins to marginPoints', async () => {
  await printInRegion('US');

  expect(printToFileAsync.mock.lastCall[0].margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
});
