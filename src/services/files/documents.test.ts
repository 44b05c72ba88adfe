import { createId } from '../../../test/builders';
import { TestPhone } from '../../../test/TestPhone';
import { selectLocalFiles } from '../../store/fileSelectors';
import { removeWithdrawnDocuments, saveDocument } from './documents';

async function signInWithDownloads() {
  const phone = new TestPhone();
  await phone.signIn();
  const file = { uri: 'data:application/pdf;base64,JVBERg==', mimeType: 'application/pdf' };
  const download = jest
    .spyOn(phone.services.native.fileSystem, 'download')
    .mockResolvedValue({ status: 200, file });
  return { phone, download };
}

it('downloads a document once when it is requested twice', async () => {
  const { phone, download } = await signInWithDownloads();
  const document = { fileId: createId() };

  await Promise.all([
    saveDocument(phone.services, document),
    saveDocument(phone.services, document),
  ]);

  expect(download).toHaveBeenCalledTimes(1);
});

it('deletes the copy of a document that is no longer shared', async () => {
  const { phone } = await signInWithDownloads();
  const [shared, withdrawn] = [{ fileId: createId() }, { fileId: createId() }];
  await saveDocument(phone.services, shared);
  await saveDocument(phone.services, withdrawn);

  await removeWithdrawnDocuments(phone.services, [shared]);

  expect(selectLocalFiles(phone.getState()).map(file => file.id)).toEqual([shared.fileId]);
});
