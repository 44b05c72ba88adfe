import type { TFunction } from 'i18next';
import { toApiError } from '../api/apiError';
import type { ItemKind } from '../domain/records';
import { en } from './en';

/** Looks up `section.code` in every area, so that each area translates the codes that it introduces. */
function translateCode(
  t: TFunction,
  section: string,
  codes: string[],
  values: object = {},
): string {
  const keys = codes.flatMap(code => Object.keys(en).map(area => `${area}.${section}.${code}`));
  return t(keys as never[], { ...values, defaultValue: '' });
}

/** Turns any error into a sentence for the user. */
export function describeError(t: TFunction, error: unknown): string {
  return translateCode(t, 'errorCodes', [toApiError(error).code, 'unknown']);
}

/** A message for `code_field` takes precedence over the general one for `code`. */
export function describeFieldError(
  t: TFunction,
  field: string,
  code: string,
  limits?: object,
): string {
  return translateCode(t, 'fieldErrors', [`${code}_${field}`, code, 'pattern'], limits);
}

export function describeItemKind(t: TFunction, kind: ItemKind): string {
  return translateCode(t, 'itemKinds', [kind]);
}
