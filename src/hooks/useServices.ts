import { createContext, useContext } from 'react';
import type { Runtime } from '../services/startRuntime';
import type { UserServices } from '../services/types';
import type { Account } from '../store/sessionSlice';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);
export const SignedInContext = createContext<
  { account: Account; services: UserServices } | undefined
>(undefined);

function requireValue<Value>(value: Value | undefined, contextName: string): Value {
  if (!value) {
    throw new Error(`The component is rendered outside ${contextName}`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return requireValue(useContext(RuntimeContext), 'RuntimeContext');
}

export function useUserServices(): UserServices {
  return requireValue(useContext(SignedInContext), 'SignedInContext').services;
}

export function useAccount(): Account {
  return requireValue(useContext(SignedInContext), 'SignedInContext').account;
}
