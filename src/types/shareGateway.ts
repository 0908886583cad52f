/** Each `share` method opens the share sheet, and also resolves when the user cancels it. */
export interface ShareGateway {
  shareText(message: string): Promise<void>;
  /** `baseName` has no extension. `content` is written as UTF-8. */
  shareCsv(baseName: string, content: string): Promise<void>;
  /** Prints `html` to an A4 PDF. `baseName` has no extension. */
  sharePdf(baseName: string, html: string): Promise<void>;
  /** A shared file stays until this call, because the receiving app may read it later. */
  deleteSharedFiles(): Promise<void>;
}
