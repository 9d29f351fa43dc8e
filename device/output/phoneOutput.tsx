import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import Pdf from 'react-native-pdf';
import { captureRef } from 'react-native-view-shot';

import { detectDiskFull, getStoredFile, phoneFiles } from '../files/phoneFiles';
import type {
  PdfAdapter,
  PdfViewProps,
  PrinterAdapter,
  SharingAdapter,
  ViewCaptureAdapter,
} from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// 14 mm. iOS ignores the margins of a CSS @page rule; Android ignores this option.
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
const PRINT_TIMEOUT_MS = 120_000;
// expo-file-system leaves brackets and carets unescaped, and Android's URI parser rejects them.
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

export const phoneSharing: SharingAdapter = {
  async shareFile({ path, name, mime }) {
    // The receiving app reads the copy after shareAsync resolves, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    const source = getStoredFile(path);
    const copy = new File(directory, name.replace(UNSAFE_NAME_CHARACTERS, '_'));
    await detectDiskFull(path, source.size, () => {
      directory.create();
      return source.copy(copy);
    });
    await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
  },
};

export const phonePrinter: PrinterAdapter = {
  async printToPdf(html, path) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Android's print adapter can fail without ever calling back.
    const timeout = new Promise<never>((_resolve, reject) => {
      const error = new Error(`printToFileAsync exceeded timeoutMs=${PRINT_TIMEOUT_MS}`);
      timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS);
    });
    const printing = printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
    const { uri } = await Promise.race([printing, timeout]).finally(() => clearTimeout(timer));
    await phoneFiles.importFile(uri, path);
  },
};

export const phoneViewCapture: ViewCaptureAdapter = {
  captureView: (view) => captureRef(view, { format: 'png', result: 'data-uri' }),
};

function PhonePdfView({ uri, style, onLoad, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={(cause) => onError(new Error(`Cannot render the PDF at uri=${uri}`, { cause }))}
    />
  );
}

export const phonePdf: PdfAdapter = { View: PhonePdfView };
