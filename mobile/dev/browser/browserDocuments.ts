import type { DocumentService } from '@/services/documents/types';

const URL_LIFETIME_MS = 60_000;

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}

/** Downloads the files. A page cannot write a PDF, so a report is its HTML, ready to print. */
export const browserDocuments: DocumentService = {
  sharePdf: async (baseName, html) => downloadFile(`${baseName}.html`, html),
  shareFile: async (baseName, format, content) =>
    downloadFile(`${baseName}.${format}`, new Uint8Array(content)),
};
