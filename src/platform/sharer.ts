export interface Sharer {
  /** Opens the share sheet. Resolves when it closes, whether or not the file was sent. */
  shareFile(uri: string, mimeType: 'application/pdf' | 'application/zip'): Promise<void>;
}
