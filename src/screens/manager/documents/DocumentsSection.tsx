import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentPagesInfiniteQuery } from '../../../api/documents';
import { useDeleteDocumentMutation, type FleetDocument } from '../../../api/generated/endpoints';
import { flattenPages } from '../../../api/pagination';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { EmptyState } from '../../../components/States';
import { useAction } from '../../../hooks/useAction';
import { DocumentRow } from '../../documents/components/DocumentRow';

function ManagedDocumentRow({ document }: { document: FleetDocument }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isRunning } = useAction();
  const [deleteDocument] = useDeleteDocumentMutation();
  const { title, driverName } = document;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => deleteDocument(document.id).unwrap(), t('documents.deleted'));
    }
  };
  return (
    <DocumentRow
      document={document}
      status={{
        label: driverName ?? t('documents.wholeFleet'),
        icon: driverName ? 'person' : 'people',
        tone: 'info',
      }}
    >
      <IconButton
        icon="trash-outline"
        variant="plain"
        accessibilityLabel={t('documents.deleteLabel', { title })}
        isDisabled={isRunning}
        onPress={confirmDeletion}
      />
    </DocumentRow>
  );
}

export function DocumentsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDocumentPagesInfiniteQuery();
  const addAction = {
    label: t('documents.add'),
    onPress: () => navigation.navigate('DocumentForm'),
  };
  return (
    <QueryView query={query}>
      {data => (
        <CardList
          items={flattenPages(data)}
          getKey={document => document.id}
          renderItem={document => <ManagedDocumentRow document={document} />}
          header={
            data.pages[0].items.length > 0 ? (
              <Button variant="secondary" icon="add" {...addAction} />
            ) : undefined
          }
          empty={
            <EmptyState
              icon="folder-open-outline"
              title={t('documents.emptyTitle')}
              message={t('documents.managerEmptyMessage')}
              action={addAction}
            />
          }
          onRefresh={query.refetch}
          pagination={query}
        />
      )}
    </QueryView>
  );
}
