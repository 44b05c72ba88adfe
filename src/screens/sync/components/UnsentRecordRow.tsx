import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import type { LocalRecord } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useUserServices } from '../../../hooks/useServices';
import { describeError, describeItemKind } from '../../../i18n/describeError';

export function UnsentRecordRow({ record }: { record: LocalRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { outbox } = useUserServices();
  const { run } = useAction();
  const { item, error } = record;
  const title = joinDetails(
    describeItemKind(t, item.kind),
    item.kind === 'dutyEvent' && t(`common.statuses.${item.payload.status}`),
  );
  const occurredAt = format.dateTime(item.occurredAt);
  if (record.state === 'queued') {
    return (
      <ListRow
        icon="cloud-upload-outline"
        tone="warning"
        title={title}
        subtitle={joinDetails(occurredAt, t('sync.waiting'))}
      />
    );
  }

  const discardRecord = async (): Promise<void> => {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await run(() => outbox.discard(item.id));
    }
  };
  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        subtitle={joinDetails(occurredAt, describeError(t, error))}
      />
      <Row padding="md" gap="sm">
        <Button
          fill
          size="compact"
          variant="secondary"
          label={t('sync.discard')}
          onPress={discardRecord}
        />
        <Button
          fill
          size="compact"
          label={t('sync.sendAgain')}
          onPress={() => run(() => outbox.requeue(item))}
        />
      </Row>
    </>
  );
}
