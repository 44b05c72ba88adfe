import type { RootState } from '../store';
import { localValueRemoved, localValuesStored } from '../store/localValuesSlice';
import type { UserStorage } from './UserStorage';
import type { UserStore } from './types';

/** Names a stored value and carries its type. */
export type LocalValueKey<Value> = { name: string; valueType?: Value };

export function selectLocalValue<Value>(
  state: RootState,
  key: LocalValueKey<Value>,
): Value | undefined {
  return state.localValues[key.name] as Value | undefined;
}

/** One user's values that stay on this phone, such as drafts. A write resolves once it is on disk. */
export class LocalValues {
  constructor(
    private readonly storage: UserStorage<unknown>,
    private readonly store: UserStore,
  ) {}

  async load(): Promise<void> {
    this.store.dispatch(localValuesStored(await this.storage.readAll()));
  }

  get<Value>(key: LocalValueKey<Value>): Value | undefined {
    return selectLocalValue(this.store.getState(), key);
  }

  async set<Value>(key: LocalValueKey<Value>, value: Value): Promise<void> {
    await this.storage.write([[key.name, value]]);
    this.store.dispatch(localValuesStored({ [key.name]: value }));
  }

  async remove(key: LocalValueKey<unknown>): Promise<void> {
    await this.storage.remove([key.name]);
    this.store.dispatch(localValueRemoved(key.name));
  }
}
