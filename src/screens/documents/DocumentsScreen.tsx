import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAssignedDocumentsQuery, type FleetDocument } from '../../api/generated/endpoints';
import { CardList } from '../../components/CardList';
import { StackHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/States';
import { matchesSearch } from '../../domain/text';
import { selectLocalFiles } from '../../store/fileSelectors';
import { useAppSelector } from '../../store/hooks';
import { DocumentRow } from './components/DocumentRow';
import { OfflineSummary } from './components/OfflineSummary';

const MINIMUM_COUNT_FOR_SEARCH = 7;

function DocumentList({
  documents,
  onRefresh,
}: {
  documents: FleetDocument[];
  onRefresh(): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const localFiles = useAppSelector(selectLocalFiles);
  const isSaved = (document: FleetDocument): boolean =>
    localFiles.some(file => file.id === document.fileId && file.isDocument);
  const savedStatus = {
    label: t('documents.availableOffline'),
    icon: 'checkmark-circle',
    tone: 'success',
  } as const;
  const unsavedStatus = {
    label: t('documents.notDownloaded'),
    icon: 'cloud-outline',
    tone: 'neutral',
  } as const;
  const header = (
    <>
      <OfflineSummary
        totalCount={documents.length}
        unsavedDocuments={documents.filter(document => !isSaved(document))}
      />
      {(documents.length >= MINIMUM_COUNT_FOR_SEARCH || search !== '') && (
        <SearchField label={t('documents.search')} value={search} onChange={setSearch} />
      )}
    </>
  );
  return (
    <CardList
      items={documents.filter(document => matchesSearch(search, document.title))}
      getKey={document => document.id}
      renderItem={document => (
        <DocumentRow document={document} status={isSaved(document) ? savedStatus : unsavedStatus} />
      )}
      header={documents.length > 0 ? header : undefined}
      empty={
        documents.length > 0 ? (
          <EmptyState icon="search-outline" title={t('common.noMatches')} />
        ) : (
          <EmptyState
            icon="folder-open-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
          />
        )
      }
      onRefresh={onRefresh}
    />
  );
}

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListAssignedDocumentsQuery();
  return (
    <Screen isScrollable={false} header={<StackHeader title={t('documents.title')} />}>
      <QueryView query={query}>
        {documents => <DocumentList documents={documents} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
