export type UploadRequest = {
  /** The URL of an existing tus upload. */
  url: string;
  token: string;
  /** A `FileStorage` path. */
  path: string;
  sizeBytes: number;
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
};

export type Uploader = {
  /**
   * Sends the bytes after the server's offset. Rejects with `ApiError` on an error response, and
   * with `NetworkError` when the connection fails or stalls, or `signal` aborts.
   */
  upload(request: UploadRequest): Promise<void>;
};
