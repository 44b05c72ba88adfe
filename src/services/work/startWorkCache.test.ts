import { TestPhone } from '../../../test/TestPhone';
import { EMPTY_TASK_DRAFT } from '../../domain/tasks/workflow';
import { getTaskDraftKey } from './taskDrafts';

const TASK = { id: 'task', status: 'open', completedTileCount: 0, tiles: [{}] };
const DRAFT_KEY = getTaskDraftKey(TASK.id);

async function startDraft(serverTasks) {
  const phone = new TestPhone();
  phone.server.handlers['GET /me/tasks'] = () => serverTasks;
  await phone.signIn();
  await phone.services.localValues.set(DRAFT_KEY, EMPTY_TASK_DRAFT);
  return phone;
}

test('a restart keeps the draft of an open task', async () => {
  const phone = await startDraft([TASK]);

  await phone.launch();

  expect(phone.services.localValues.get(DRAFT_KEY)).toEqual(EMPTY_TASK_DRAFT);
});

test('a restart removes the draft of a cancelled task', async () => {
  const phone = await startDraft([]);

  await phone.launch();

  expect(phone.services.localValues.get(DRAFT_KEY)).toBeUndefined();
});

test('a restart with no signal keeps a draft that the cached list lacks', async () => {
  const phone = await startDraft([]);
  await phone.setOnline(false);

  await phone.launch();

  expect(phone.services.localValues.get(DRAFT_KEY)).toEqual(EMPTY_TASK_DRAFT);
});
