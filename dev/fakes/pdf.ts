import type { PdfServices } from '../../src/native/types/pdf';
import type { FakeEnvironment } from './device';

/** A page cannot print itself to a file, so this returns the HTML that a phone would print. */
export function createFakePdfServices(_environment: FakeEnvironment): PdfServices {
  return {
    async createPdf(html, baseName) {
      const mimeType = 'text/html';
      const uri = URL.createObjectURL(new Blob([html], { type: mimeType }));
      return { uri, name: `${baseName}.html`, mimeType };
    },
  };
}
