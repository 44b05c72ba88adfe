import type { Locale } from '../api/generated/endpoints';

export type TypedNumber = { value: number } | { error: 'required' | 'invalid' | 'ambiguous' };

type Notation = { pattern: RegExp; decimalMark: string };

/** 1,234.5 */
const DECIMAL_POINT: Notation = {
  pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+)(\.\d+)?$/,
  decimalMark: '.',
};

/** 1.234,5 */
const DECIMAL_COMMA: Notation = {
  pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}( \d{3})+)(,\d+)?$/,
  decimalMark: ',',
};

// Spanish uses the decimal point in the US and Mexico, and the decimal comma in most other countries.
const NOTATIONS: Record<Locale, Notation[]> = {
  en: [DECIMAL_POINT],
  es: [DECIMAL_POINT, DECIMAL_COMMA],
};

function listValues(text: string, notations: Notation[], maxFractionDigits: number): number[] {
  const values = notations.flatMap(({ pattern, decimalMark }) => {
    const [integerText = '', fractionText = ''] = text.split(decimalMark);
    return pattern.test(text) && fractionText.length <= maxFractionDigits
      ? [Number(`${integerText.replace(/[., ]/g, '')}.${fractionText}`)]
      : [];
  });
  return [...new Set(values.filter(Number.isFinite))];
}

/**
 * Parses `text` with the grouping and decimal marks of `locale`. The error is `ambiguous` when
 * `text` has two possible values, or is a number only in another language's notation.
 */
export function parseTypedNumber(
  text: string,
  locale: Locale,
  maxFractionDigits: number = Infinity,
): TypedNumber {
  const normalizedText = text.trim().replace(/\s/g, ' ');
  if (normalizedText === '') {
    return { error: 'required' };
  }
  const [value, ...otherValues] = listValues(normalizedText, NOTATIONS[locale], maxFractionDigits);
  if (value !== undefined) {
    return otherValues.length === 0 ? { value } : { error: 'ambiguous' };
  }
  const isNumberInAnyNotation =
    listValues(normalizedText, [DECIMAL_POINT, DECIMAL_COMMA], maxFractionDigits).length > 0;
  return { error: isNumberInAnyNotation ? 'ambiguous' : 'invalid' };
}
