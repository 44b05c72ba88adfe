import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReplaceInviteCodeMutation } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { HeroCard } from '../../../components/HeroCard';
import { Row } from '../../../components/Layout';
import { useAction } from '../../../hooks/useAction';
import { useAccount, useRuntime } from '../../../hooks/useServices';

export function InviteCodeCard({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().native;
  const { fleet } = useAccount();
  const confirm = useConfirm();
  const { run } = useAction();
  const [replaceInviteCode, { isLoading }] = useReplaceInviteCodeMutation();

  const replaceCode = async (): Promise<void> => {
    const question = {
      title: t('console.invite.replaceTitle'),
      message: t('console.invite.replaceMessage'),
      confirmLabel: t('console.invite.replace'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await run(() => replaceInviteCode().unwrap(), t('console.invite.replaced'));
    }
  };
  const shareCode = (): Promise<boolean> =>
    run(() =>
      sharing.shareText(t('console.invite.shareText', { fleetName: fleet.name, inviteCode })),
    );
  return (
    <>
      <HeroCard>
        <AppText variant="caption" color="onHeroMuted" align="center">
          {t('auth.inviteCode')}
        </AppText>
        <AppText
          variant="display"
          color="onHero"
          align="center"
          selectable
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {inviteCode}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" align="center">
          {t('console.invite.codeHint')}
        </AppText>
      </HeroCard>
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          icon="refresh"
          label={t('console.invite.replace')}
          isLoading={isLoading}
          onPress={replaceCode}
        />
        <Button
          fill
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={shareCode}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8 } });
