import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { UploadStatus } from '../../components/media/UploadStatus';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';
import { selectQueuedFiles, selectRejectedFiles } from '../../store/fileSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedRecords, selectRejectedRecords } from '../../store/recordSelectors';
import { UnsentRecordRow } from './components/UnsentRecordRow';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const { run, isRunning } = useAction();
  const queued = useAppSelector(selectQueuedRecords);
  const rejected = useAppSelector(selectRejectedRecords);
  const error = useAppSelector(state => state.records.syncError);
  const hasUnsentFiles = useAppSelector(
    state => selectQueuedFiles(state).length + selectRejectedFiles(state).length > 0,
  );
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('sync.title')} />}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          isLoading={isRunning}
          onPress={() => run(() => outbox.flush())}
        />
      }
    >
      <CardList
        items={[...rejected, ...queued]}
        getKey={record => record.item.id}
        renderItem={record => <UnsentRecordRow record={record} />}
        header={
          error && (
            <Banner
              tone="neutral"
              icon="cloud-offline-outline"
              title={describeError(t, error)}
              message={t('sync.queuedHint')}
            />
          )
        }
        footer={<UploadStatus />}
        empty={
          hasUnsentFiles ? (
            <></>
          ) : (
            <EmptyState
              icon="cloud-done-outline"
              tone="success"
              title={t('sync.emptyTitle')}
              message={t('sync.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
