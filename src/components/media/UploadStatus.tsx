import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createApiError } from '../../api/apiError';
import type { LocalFile } from '../../domain/files';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';
import { queueUploads } from '../../services/files/fileActions';
import { removeFile } from '../../services/files/localFiles';
import { selectQueuedFiles, selectRejectedFiles } from '../../store/fileSelectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { useConfirm } from '../ConfirmProvider';
import { Row } from '../Layout';

function RejectedFileCard({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const confirm = useConfirm();
  const { run } = useAction();
  const discardFile = async (): Promise<void> => {
    const confirmLabel = t('common.delete');
    if (
      await confirm({
        title: t('media.queue.deleteTitle'),
        message: t('media.queue.deleteMessage'),
        confirmLabel,
        isDestructive: true,
      })
    ) {
      await run(() => removeFile(services, file));
    }
  };
  return (
    <Card padding="md">
      <Banner
        tone="danger"
        icon="image-outline"
        title={t('media.queue.rejected')}
        message={describeError(t, createApiError(file.errorCode ?? 'unknown', ''))}
      />
      <Row>
        <Button fill variant="secondary" label={t('common.delete')} onPress={discardFile} />
        <Button
          fill
          label={t('common.retry')}
          onPress={() => run(() => queueUploads(services, [file.id]))}
        />
      </Row>
    </Card>
  );
}

/** Lists the photos and signatures that have not reached the server. It renders nothing when all have. */
export function UploadStatus(): ReactNode {
  const { t } = useTranslation();
  const queuedCount = useAppSelector(selectQueuedFiles).length;
  const rejectedFiles = useAppSelector(selectRejectedFiles);
  return (
    <>
      {queuedCount > 0 && (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          title={t('media.queue.waiting', { count: queuedCount })}
          message={t('media.queue.waitingMessage')}
        />
      )}
      {rejectedFiles.map(file => (
        <RejectedFileCard key={file.id} file={file} />
      ))}
    </>
  );
}
