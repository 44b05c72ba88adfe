import { TestPhone } from '../../../test/TestPhone';
import { uploadPickedFile } from './uploadPickedFile';

const MEBIBYTE = 1024 * 1024;

test.each([
  ['video/mp4', 'video', 100 * MEBIBYTE],
  ['application/pdf', 'pdf', 25 * MEBIBYTE],
])(
  'a file of type %s above its limit is refused before it is sent',
  async (mimeType, kind, limitBytes) => {
    const phone = new TestPhone();
    await phone.signIn();
    const file = { uri: 'file:///large', name: 'large', mimeType, sizeBytes: limitBytes + 1 };

    const upload = uploadPickedFile(phone.services, file, { kinds: [kind] });

    await expect(upload).rejects.toMatchObject({ code: 'file_too_large' });
    expect(phone.server.requests.map(request => request.route)).not.toContain('POST /files');
  },
);
