import { callApi } from './api';
import { drawSignature } from './media';
import { chooseOption, expect, fillFields, findText, pressButton } from './phone';

export async function startPreTrip(page) {
  await pressButton(page, 'Inspect');
  await pressButton(page, 'Pre-trip');
  await chooseOption(page, 'Unit 214');
  await pressButton(page, 'Next');
}

export async function openBrakeDefect(page) {
  await pressButton(page, 'Report a defect');
  await chooseOption(page, 'Brakes');
}

export async function finishInspection(page) {
  await pressButton(page, 'Next');
  await fillFields(page, { 'Odometer (mi)': '123,456' });
  await pressButton(page, 'Next');
  await drawSignature(page);
  await pressButton(page, 'Submit inspection');
  await expect(findText(page, 'History')).toBeVisible();
}

export async function listDvirs(manager) {
  return (await callApi(manager, 'GET', '/dvirs')).items;
}
