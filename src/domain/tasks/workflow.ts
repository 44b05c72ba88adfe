import type { FormTile, Locale, TaskAnswer } from '../../api/generated/endpoints';
import { parseTypedNumber } from '../typedNumber';

const MAX_NUMBER_MAGNITUDE = 1_000_000_000;

/** What the driver has entered in one tile. A number stays text until it is submitted. */
export type TileEntry = { text?: string; fileIds?: string[]; checked?: boolean };

export type TaskDraft = { currentIndex: number; entriesByTileId: Record<string, TileEntry> };

export const EMPTY_TASK_DRAFT: TaskDraft = { currentIndex: 0, entriesByTileId: {} };

/** An empty tile has neither `answer` nor `error`. */
type EntryResult = { answer?: TaskAnswer; error?: 'invalid' | 'ambiguous' | 'range' };

export type TileState = EntryResult & {
  tile: FormTile;
  /** Whether the workflow can continue past this tile. */
  isValid: boolean;
  /** Whether an earlier tile is not valid. */
  isLocked: boolean;
};

function evaluateNumber(tileId: string, text: string, locale: Locale): EntryResult {
  const entry = parseTypedNumber(text, locale);
  if ('error' in entry) {
    return entry.error === 'required' ? {} : { error: entry.error };
  }
  return Math.abs(entry.value) > MAX_NUMBER_MAGNITUDE
    ? { error: 'range' }
    : { answer: { tileId, number: entry.value } };
}

function evaluateEntry(
  { id: tileId, kind }: FormTile,
  { text = '', fileIds = [], checked }: TileEntry,
  locale: Locale,
): EntryResult {
  switch (kind) {
    case 'number':
      return evaluateNumber(tileId, text, locale);
    case 'text':
    case 'scan':
      return text.trim() ? { answer: { tileId, text: text.trim() } } : {};
    case 'photo':
    case 'signature':
      return fileIds.length > 0 ? { answer: { tileId, fileIds } } : {};
    case 'check':
      return checked ? { answer: { tileId, checked } } : {};
  }
}

export function evaluateTiles(tiles: FormTile[], draft: TaskDraft, locale: Locale): TileState[] {
  const states = tiles.map(tile => {
    const result = evaluateEntry(tile, draft.entriesByTileId[tile.id] ?? {}, locale);
    return {
      ...result,
      tile,
      isValid: !result.error && (!tile.required || result.answer !== undefined),
    };
  });
  return states.map((state, index) => ({
    ...state,
    isLocked: states.slice(0, index).some(({ isValid }) => !isValid),
  }));
}

/** Returns the index of the first tile after `currentIndex` that has no answer, if any. */
export function findNextIndex(states: TileState[], currentIndex: number): number | undefined {
  const nextIndex = states.findIndex((state, index) => index > currentIndex && !state.answer);
  return nextIndex === -1 ? undefined : nextIndex;
}

/** Whether `text` is a number that ends in a sign or a mark, such as "-" or "12.". */
export function isIncompleteNumber(text: string): boolean {
  return /^-$|^-?(\d+([., ]\d+)*)?[.,]$/.test(text.trim());
}

/** Returns `text` with a leading minus sign added or removed. */
export function toggleSign(text: string): string {
  const trimmedText = text.trim();
  return trimmedText.startsWith('-') ? trimmedText.slice(1) : `-${trimmedText}`;
}
