import type { DutyStatus, SpecialCategory } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';

export const SPECIAL_CATEGORIES: Record<SpecialCategory, { status: DutyStatus; icon: IconName }> = {
  personalConveyance: { status: 'OFF', icon: 'person-outline' },
  yardMove: { status: 'ON', icon: 'swap-horizontal-outline' },
};

export const SPECIAL_CATEGORY_NAMES = Object.keys(SPECIAL_CATEGORIES) as SpecialCategory[];
