import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useDeleteSavedStopMutation,
  useListSavedStopsQuery,
  type SavedStop,
  type StopRequest,
} from '../../../../api/generated/endpoints';
import { AppText } from '../../../../components/AppText';
import { useConfirm } from '../../../../components/ConfirmProvider';
import { IconButton } from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { SearchField } from '../../../../components/SearchField';
import { Sheet } from '../../../../components/Sheet';
import { EmptyState } from '../../../../components/States';
import { Touchable } from '../../../../components/Touchable';
import { describeLocation } from '../../../../domain/geo/describeLocation';
import { formatCoordinates } from '../../../../domain/geo/parseCoordinates';
import { toStopRequest } from '../../../../domain/routes/timeline';
import { matchesSearch } from '../../../../domain/text';
import { useAction } from '../../../../hooks/useAction';

/** A longer list gets a search field, and shows this many matches. */
const VISIBLE_STOP_COUNT = 12;

type Props = { onSelect(stop: StopRequest): void; onCreate(): void; onClose(): void };

export function SavedStopsSheet({ onSelect, onCreate, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const action = useAction();
  const query = useListSavedStopsQuery();
  const [deleteSavedStop] = useDeleteSavedStopMutation();
  const [search, setSearch] = useState('');

  const handleDelete = async ({ id, name }: SavedStop): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('routes.saved.deleteTitle', { name }),
      message: t('routes.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.run(() => deleteSavedStop(id).unwrap());
    }
  };

  const renderStop = (stop: SavedStop): ReactNode => (
    <Row key={stop.id} gap="none">
      <Touchable
        accessibilityLabel={stop.name}
        onPress={() => onSelect(toStopRequest(stop))}
        style={styles.fill}
      >
        <ListRow
          icon="location-outline"
          tone="cyan"
          title={stop.name}
          subtitle={describeLocation(stop) ?? formatCoordinates(stop)}
        />
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-outline"
        accessibilityLabel={t('routes.saved.delete', { name: stop.name })}
        onPress={() => handleDelete(stop)}
      />
    </Row>
  );

  const renderStops = (stops: SavedStop[]): ReactNode => {
    if (stops.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          tone="cyan"
          title={t('routes.saved.emptyTitle')}
          message={t('routes.saved.emptyMessage')}
          action={{ label: t('routes.stopForm.addTitle'), onPress: onCreate }}
        />
      );
    }
    const matches = stops.filter(stop => matchesSearch(search, stop.name));
    return (
      <>
        {(stops.length > VISIBLE_STOP_COUNT || search !== '') && (
          <SearchField label={t('routes.saved.search')} value={search} onChange={setSearch} />
        )}
        <Column gap="none">{matches.slice(0, VISIBLE_STOP_COUNT).map(renderStop)}</Column>
        {matches.length === 0 && <EmptyState icon="search-outline" title={t('common.noMatches')} />}
        {matches.length > VISIBLE_STOP_COUNT && (
          <AppText variant="caption" color="muted" align="center">
            {t('routes.saved.more', { hiddenCount: matches.length - VISIBLE_STOP_COUNT })}
          </AppText>
        )}
      </>
    );
  };
  return (
    <Sheet title={t('routes.saved.title')} onClose={onClose}>
      <QueryView query={query}>{renderStops}</QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
