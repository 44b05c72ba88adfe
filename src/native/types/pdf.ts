export type PdfServices = {}; // UNIMPLEMENTED
