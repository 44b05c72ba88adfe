export type DocumentFile = { uri: string; name: string; mimeType: string };

export type PdfServices = {
  /** Prints `html` on US Letter pages into a temporary file. `baseName` has no extension. */
  createPdf(html: string, baseName: string): Promise<DocumentFile>;
};
