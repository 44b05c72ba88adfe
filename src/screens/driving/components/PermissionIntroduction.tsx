import type { ReactNode } from 'react';
import {
  BACKGROUND_PERMISSIONS,
  selectIsPermissionMissing,
  type BackgroundPermission,
} from '../../../components/tracking/permissionDetails';
import { PermissionSheet } from '../../../components/tracking/PermissionSheet';
import { useAction } from '../../../hooks/useAction';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useUserServices } from '../../../hooks/useServices';
import type { LocalValueKey } from '../../../services/LocalValues';
import type { RootState } from '../../../store';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnDuty } from '../../../store/trackingSelectors';

const INTRODUCED_PERMISSIONS: LocalValueKey<BackgroundPermission[]> = {
  name: 'introducedPermissions',
};

/** A system prompt is offered at once, and Android's two settings pages on the first shift. */
function selectIsIntroductionDue(state: RootState, name: BackgroundPermission): boolean {
  const hasSystemPrompt = name === 'location' || name === 'notifications';
  const isDue = hasSystemPrompt
    ? state.device.permissions[name] === 'requestable'
    : selectIsOnDuty(state);
  return isDue && selectIsPermissionMissing(state, name);
}

/** Explains each missing permission once, unasked. After that the banner offers it. */
export function PermissionIntroduction(): ReactNode {
  const { localValues } = useUserServices();
  const { run } = useAction();
  const introducedNames = useLocalValue(INTRODUCED_PERMISSIONS) ?? [];
  const name = useAppSelector(state =>
    BACKGROUND_PERMISSIONS.find(
      candidate =>
        !introducedNames.includes(candidate) && selectIsIntroductionDue(state, candidate),
    ),
  );
  if (!name) {
    return null;
  }
  const markIntroduced = (): Promise<void> =>
    localValues.set(INTRODUCED_PERMISSIONS, [...introducedNames, name]);
  return <PermissionSheet key={name} name={name} onClose={() => run(markIntroduced)} />;
}
