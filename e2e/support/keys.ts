import { translate } from './capture';
import { fillFields, findText } from './phone';

/** Fills the fields whose labels are the translations of the keys. */
export async function fillByKey(page, valuesByKey) {
  for (const [key, value] of Object.entries(valuesByKey)) {
    await fillFields(page, { [await translate(page, key)]: value });
  }
}

/** Waits until the translation of `key` is on the screen. */
export async function waitForKey(page, key, values = {}) {
  await findText(page, await translate(page, key, values))
    .last()
    .waitFor();
}
