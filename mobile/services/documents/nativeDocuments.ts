import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { getSharedFileDirectory } from '../files/temporaryFiles';
import type { DocumentService } from './types';

/** In points. Both platforms default to US Letter. Android takes its margins from CSS `@page`. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 42, bottom: 45, left: 42 } };
/** Android's WebView otherwise scales a report's text by the phone's font size setting. */
const TEXT_ZOOM_PCT = 100;

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/** The file outlives `shareAsync`, which on Android can resolve before the receiver has read it. */
function prepareFile(fileName: string): File {
  const directory = getSharedFileDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const nativeDocuments: DocumentService = {
  async sharePdf(baseName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: TEXT_ZOOM_PCT });
    // The receiver sees the file's name, and expo-print names its output with a UUID.
    const file = prepareFile(`${baseName}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, FILE_TYPES.pdf);
  },

  async shareFile(baseName, format, content) {
    const file = prepareFile(`${baseName}.${format}`);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, FILE_TYPES[format]);
  },
};
