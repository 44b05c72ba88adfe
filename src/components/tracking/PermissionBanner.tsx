import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_SECONDS, type UnixSeconds } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useUserServices } from '../../hooks/useServices';
import type { LocalValueKey } from '../../services/LocalValues';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import {
  BACKGROUND_PERMISSIONS,
  PERMISSION_ICONS,
  selectIsPermissionMissing,
  type BackgroundPermission,
} from './permissionDetails';
import { PermissionSheet } from './PermissionSheet';

const HIDDEN_UNTIL: LocalValueKey<Partial<Record<BackgroundPermission, UnixSeconds>>> = {
  name: 'permissionBannersHiddenUntil',
};
const DISMISSAL_SECONDS = 7 * 24 * HOUR_SECONDS;

/** Says what is unavailable, for the most important missing permission. A dismissal lasts a week. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { localValues, clock } = useUserServices();
  const { run } = useAction();
  const [explainedName, setExplainedName] = useState<BackgroundPermission>();
  const hiddenUntil = useLocalValue(HIDDEN_UNTIL);
  const now = clock.getNow();
  const name = useAppSelector(state =>
    BACKGROUND_PERMISSIONS.find(
      candidate =>
        selectIsPermissionMissing(state, candidate) && (hiddenUntil?.[candidate] ?? 0) <= now,
    ),
  );
  if (!name) {
    return null;
  }
  const hideBanner = (): Promise<void> =>
    localValues.set(HIDDEN_UNTIL, { ...hiddenUntil, [name]: clock.getNow() + DISMISSAL_SECONDS });
  return (
    <>
      <Banner
        tone="warning"
        icon={PERMISSION_ICONS[name]}
        title={t(`tracking.permissions.${name}.title`)}
        message={t(`tracking.permissions.${name}.banner`)}
        action={{ label: t('tracking.permissions.allow'), onPress: () => setExplainedName(name) }}
        onDismiss={() => run(hideBanner)}
      />
      {explainedName === name && (
        <PermissionSheet name={name} onClose={() => setExplainedName(undefined)} />
      )}
    </>
  );
}
