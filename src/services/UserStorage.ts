import { createApiError } from '../api/apiError';
import type { KeyValueStorage } from '../native/types/device';

/** The version of every row's content. A change needs a migration in `readAll`. */
export const FORMAT_VERSION = 1;

type Row<Value> = { formatVersion: number; value: Value };

function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Removes every collection of one user. */
export async function deleteUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter(key => key.startsWith(getUserKeyPrefix(userId))));
}

/** One collection of one user's JSON values, each in a row of its own. */
export class UserStorage<Value> {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    collection: string,
  ) {
    this.prefix = `${getUserKeyPrefix(userId)}${collection}/`;
  }

  /** Rejects if any row cannot be read: a partial logbook would show wrong clocks. */
  async readAll(): Promise<Record<string, Value>> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
    const values: Record<string, Value> = {};
    for (const [key, text] of await this.storage.multiGet(keys)) {
      const row: Row<Value> | null = JSON.parse(text ?? 'null');
      if (row?.formatVersion !== FORMAT_VERSION) {
        throw new Error(
          `Row ${key} has formatVersion ${row?.formatVersion}; expected ${FORMAT_VERSION}`,
        );
      }
      values[key.slice(this.prefix.length)] = row.value;
    }
    return values;
  }

  async write(entries: [name: string, value: Value][]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    const rows = entries.map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
    ]);
    try {
      await this.storage.multiSet(rows);
    } catch (error) {
      throw createApiError('storage_failed', `Failed to write under ${this.prefix}: ${error}`);
    }
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0) {
      await this.storage.multiRemove(names.map(name => this.prefix + name));
    }
  }
}
