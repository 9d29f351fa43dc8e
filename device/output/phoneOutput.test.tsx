import { printToFileAsync } from 'expo-print';

import { phoneFiles } from '../files/phoneFiles';
import { phonePrinter } from './phoneOutput';

jest.mock('expo-file-system', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../files/phoneFiles', () => ({ phoneFiles: { importFile: jest.fn() } }));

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
