import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfServices } from '../types/pdf';

const LETTER_POINTS = { width: 612, height: 792 };

export function createPdfServices(): PdfServices {
  return {
    async createPdf(html, baseName) {
      // With no `directory` the file is in the cache, which react-native-share can expose on Android.
      const { filePath } = await generatePDF({
        html,
        fileName: baseName,
        ...LETTER_POINTS,
        // iOS ignores the CSS page margin, and paints the padding grey by default.
        padding: 28,
        bgColor: '#FFFFFF',
      });
      return { uri: `file://${filePath}`, name: `${baseName}.pdf`, mimeType: 'application/pdf' };
    },
  };
}
