export type FileFormat = 'csv' | 'zip';

/** Hands files to the system's share sheet. `baseName` has no extension and no path separator. */
export type DocumentService = {
  /** Lays out self-contained `html` on A4 pages. */
  sharePdf(baseName: string, html: string): Promise<void>;
  shareFile(baseName: string, format: FileFormat, content: Uint8Array): Promise<void>;
};
