import type { BadgeCode } from '../api/generated/endpoints';

/** The gradient of each earned badge, the same in both themes. */
export const badgeColors: Record<BadgeCode, { start: string; end: string }> = {
  firstDvir: { start: '#38BDF8', end: '#0284C7' },
  streak7: { start: '#FBBF24', end: '#EA7C0B' },
  modules5: { start: '#A78BFA', end: '#7C3AED' },
  streak30: { start: '#FB7185', end: '#DC2626' },
  distance10000: { start: '#34D399', end: '#059669' },
};
