import type { PdfServices } from '../types/pdf';

export function createPdfServices(): PdfServices {
  return {}; // UNIMPLEMENTED
}
