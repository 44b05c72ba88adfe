import { buildSession } from '../../../test/builders';
import { advanceTime, TestPhone } from '../../../test/TestPhone';
import { selectLocalFiles } from '../../store/fileSelectors';
import { queueUploads, readFileAsDataUri } from './fileActions';
import { storeSignature } from './localFiles';

const PNG_BASE64 = 'iVBORw0KGgo=';
const DAY_MS = 24 * 60 * 60 * 1000;

async function signInOffline() {
  const phone = new TestPhone();
  phone.server.handlers['POST /files'] = () => ({});
  await phone.signIn();
  await phone.setOnline(false);
  phone.server.requests.length = 0;
  return phone;
}

async function queueSignature(phone) {
  const fileId = await storeSignature(phone.services, PNG_BASE64);
  await queueUploads(phone.services, [fileId]);
  return fileId;
}

const listStates = phone => selectLocalFiles(phone.getState()).map(file => file.state);
const listRoutes = phone => phone.server.requests.map(request => request.route);
const countUploads = phone => listRoutes(phone).filter(route => route === 'POST /files').length;

it('uploads a queued file once, after a restart', async () => {
  const phone = await signInOffline();
  await queueSignature(phone);

  await phone.launch();
  await phone.setOnline(true);
  await advanceTime(120_000);

  expect(countUploads(phone)).toBe(1);
  expect(listStates(phone)).toEqual(['synced']);
});

it('does not upload a draft', async () => {
  const phone = await signInOffline();
  await storeSignature(phone.services, PNG_BASE64);

  await phone.setOnline(true);

  expect(countUploads(phone)).toBe(0);
});

it('sends a record before the files that were queued earlier', async () => {
  const phone = await signInOffline();
  await queueSignature(phone);
  await phone.services.outbox.enqueue('trainingView', { moduleId: 'module' });
  await advanceTime();

  await phone.setOnline(true);

  expect(listRoutes(phone).filter(route => ['POST /sync', 'POST /files'].includes(route))[0]).toBe(
    'POST /sync',
  );
  expect(countUploads(phone)).toBe(1);
});

it('sends a record while an upload hangs', async () => {
  const phone = await signInOffline();
  phone.server.handlers['POST /files'] = () => new Promise(() => undefined);
  await queueSignature(phone);
  await phone.setOnline(true);

  const item = await phone.services.outbox.enqueue('trainingView', { moduleId: 'module' });
  await advanceTime();

  expect(phone.server.listItems(item.userId)).toContainEqual(item);
});

it('retries after a server error', async () => {
  const phone = await signInOffline();
  phone.server.refuse('POST /files', 500, 'internal_error');
  await queueSignature(phone);
  await phone.setOnline(true);
  expect(listStates(phone)).toEqual(['queued']);

  phone.server.handlers['POST /files'] = () => ({});
  await advanceTime(60_000);

  expect(listStates(phone)).toEqual(['synced']);
});

it('moves past a file that the server refuses', async () => {
  const phone = await signInOffline();
  phone.server.refuse('POST /files', 415, 'unsupported_file_type');
  await queueSignature(phone);
  await queueSignature(phone);

  await phone.setOnline(true);

  expect(listStates(phone)).toEqual(['rejected', 'rejected']);
});

it('uploads a draft whose record was saved just before the app stopped', async () => {
  const phone = await signInOffline();
  const fileId = await storeSignature(phone.services, PNG_BASE64);
  await phone.services.outbox.enqueue('trainingView', { moduleId: fileId });

  await phone.launch();
  await phone.setOnline(true);

  expect(listStates(phone)).toEqual(['synced']);
});

it("does not upload one user's file as another user", async () => {
  const phone = await signInOffline();
  await queueSignature(phone);
  await phone.runtime.session.signOut();

  await phone.setOnline(true);
  await phone.signIn({ session: buildSession() });
  await advanceTime(120_000);

  expect(countUploads(phone)).toBe(0);
});

it('deletes an abandoned draft after 30 days, but not a queued file', async () => {
  const phone = await signInOffline();
  await storeSignature(phone.services, PNG_BASE64);
  await queueSignature(phone);

  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  await phone.launch();

  expect(listStates(phone)).toEqual(['queued']);
});

it('reads a local file with no signal', async () => {
  const phone = await signInOffline();
  const fileId = await storeSignature(phone.services, PNG_BASE64);

  expect(await readFileAsDataUri(phone.services, fileId)).toBe(
    `data:image/png;base64,${PNG_BASE64}`,
  );
});
