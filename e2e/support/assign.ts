import { pressByKey } from './capture';
import { openApp } from './phone';

/** Opens the app as `manager` at one section of Console, Assign. */
export async function openAssignSection(
  page,
  manager,
  section: 'routes' | 'training' | 'documents',
) {
  await openApp(page, manager);
  await pressByKey(page, 'common.tabs.Console', 'tab');
  await pressByKey(page, 'console.tabs.assign', 'tab');
  await pressByKey(page, `console.assignSections.${section}`, 'tab');
}
