import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useUpdateMembershipMutation,
  type MembershipRequest,
  type User,
} from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Sheet } from '../../../components/Sheet';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';

const CHANGES = {
  makeManager: { role: 'manager' },
  makeDriver: { role: 'driver' },
  deactivate: { active: false },
  reactivate: { active: true },
} satisfies Record<string, MembershipRequest>;

type ChangeName = keyof typeof CHANGES;

function listChanges(user: User): ChangeName[] {
  if (!user.active) {
    return ['reactivate'];
  }
  return [user.role === 'driver' ? 'makeManager' : 'makeDriver', 'deactivate'];
}

export function MembershipSheet({ user, onClose }: { user: User; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isRunning } = useAction();
  const [updateMembership] = useUpdateMembershipMutation();

  const applyChange = async (change: ChangeName): Promise<void> => {
    const label = t(`console.members.${change}.label`);
    const message = t(`console.members.${change}.message`, { name: user.displayName });
    const save = (): Promise<User> =>
      updateMembership({ userId: user.id, membershipRequest: CHANGES[change] }).unwrap();
    if (
      (await confirm({
        title: label,
        message,
        confirmLabel: t('common.confirm'),
        isDestructive: change === 'deactivate',
      })) &&
      (await run(save, t('common.saved')))
    ) {
      onClose();
    }
  };
  return (
    <Sheet title={user.displayName} onClose={onClose}>
      <AppText color="muted">{joinDetails(t(`common.roles.${user.role}`), user.email)}</AppText>
      {listChanges(user).map(change => (
        <Button
          key={change}
          variant={change === 'deactivate' ? 'danger' : 'secondary'}
          label={t(`console.members.${change}.label`)}
          isLoading={isRunning}
          onPress={() => applyChange(change)}
        />
      ))}
    </Sheet>
  );
}
