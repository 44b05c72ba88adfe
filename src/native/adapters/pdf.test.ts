import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfServices } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/log1.pdf' })),
}));

test('the HTML is printed on US Letter pages', async () => {
  await createPdfServices().createPdf('<p>Log</p>', 'log');

  expect(generatePDF).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Log</p>', fileName: 'log', width: 612, height: 792 }),
  );
});

test('the printed file is returned with a file URI', async () => {
  expect(await createPdfServices().createPdf('<p>Log</p>', 'log')).toEqual({
    uri: 'file:///cache/log1.pdf',
    name: 'log.pdf',
    mimeType: 'application/pdf',
  });
});
