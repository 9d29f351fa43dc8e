import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from '../files/phoneFiles';
import { phonePrinter, phoneSharing } from './phoneOutput';

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn((_directory, name) => ({ uri: `file:///cache/shared/${name}` })),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../files/phoneFiles', () => ({
  detectDiskFull: jest.fn(),
  getStoredFile: () => ({ size: 1 }),
  phoneFiles: { importFile: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('moves the printed PDF out of the cache', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/1.pdf', numberOfPages: 1 });

  await phonePrinter.printToPdf('<p>Report</p>', 'exports/report.pdf');

  expect(phoneFiles.importFile).toHaveBeenCalledWith('file:///cache/1.pdf', 'exports/report.pdf');
});

it('rejects when printing never finishes', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const printing = phonePrinter.printToPdf('<p>Report</p>', 'exports/report.pdf');
  jest.runAllTimers();

  await expect(printing).rejects.toThrow('timeoutMs');
});

it('shares a file under a name that is valid in a URI', async () => {
  await phoneSharing.shareFile({ path: 'a.pdf', name: 'Plan[2]/B.pdf', mime: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Plan_2__B.pdf', expect.anything());
});
