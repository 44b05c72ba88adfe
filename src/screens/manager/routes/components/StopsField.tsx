import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StopRequest } from '../../../../api/generated/endpoints';
import { fieldRules } from '../../../../api/generated/fieldRules';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { RowGroup } from '../../../../components/Card';
import { Column, Row } from '../../../../components/Layout';
import { RouteMap } from '../../../../components/routes/RouteMap';
import { SectionTitle } from '../../../../components/SectionTitle';
import type { Position } from '../../../../domain/geo/position';
import { numberStops } from '../../../../domain/routes/timeline';
import { radii } from '../../../../theme/tokens';
import { DraftStopRow } from './DraftStopRow';
import { SavedStopsSheet } from './SavedStopsSheet';
import { ShortenOrderButton } from './ShortenOrderButton';
import { StopFormSheet } from './StopFormSheet';

const MAXIMUM_STOP_COUNT = fieldRules.RouteRequest.stops.maxItems;

type OpenSheet =
  { kind: 'saved' } | { kind: 'new'; position?: Position } | { kind: 'edit'; index: number };

type Props = { stops: StopRequest[]; errorText?: string; onChange(stops: StopRequest[]): void };

export function StopsField({ stops, errorText, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const isFull = stops.length >= MAXIMUM_STOP_COUNT;
  const closeSheet = (): void => setSheet(undefined);
  const saveStops = (changedStops: StopRequest[]): void => {
    onChange(changedStops);
    closeSheet();
  };
  const listOtherStops = (index: number): StopRequest[] =>
    stops.filter((_, otherIndex) => otherIndex !== index);
  const insertStop = (others: StopRequest[], index: number, stop: StopRequest): StopRequest[] => [
    ...others.slice(0, index),
    stop,
    ...others.slice(index),
  ];

  return (
    <Column gap="sm">
      <SectionTitle>{t('routes.builder.stops')}</SectionTitle>
      {errorText && (
        <AppText variant="caption" role="alert" tone="danger">
          {errorText}
        </AppText>
      )}
      <RouteMap
        stops={numberStops(stops)}
        style={styles.map}
        hint={isFull ? undefined : t('routes.builder.mapHint')}
        onPress={isFull ? undefined : position => setSheet({ kind: 'new', position })}
      />
      {stops.length > 0 && (
        <RowGroup>
          {stops.map((stop, index) => (
            <DraftStopRow
              key={index}
              stop={stop}
              index={index}
              stopCount={stops.length}
              onEdit={() => setSheet({ kind: 'edit', index })}
              onMove={toIndex => onChange(insertStop(listOtherStops(index), toIndex, stop))}
            />
          ))}
        </RowGroup>
      )}
      {isFull ? (
        <AppText variant="caption" color="muted">
          {t('routes.builder.full', { maximum: MAXIMUM_STOP_COUNT })}
        </AppText>
      ) : (
        <Row gap="sm" align="stretch">
          <Button
            fill
            size="compact"
            variant="secondary"
            icon="bookmark-outline"
            label={t('routes.saved.action')}
            onPress={() => setSheet({ kind: 'saved' })}
          />
          <Button
            fill
            size="compact"
            variant="secondary"
            icon="add"
            label={t('routes.stopForm.addTitle')}
            onPress={() => setSheet({ kind: 'new' })}
          />
        </Row>
      )}
      {stops.length > 2 && <ShortenOrderButton stops={stops} onChange={onChange} />}

      {sheet?.kind === 'saved' && (
        <SavedStopsSheet
          onSelect={stop => saveStops([...stops, stop])}
          onCreate={() => setSheet({ kind: 'new' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'new' && (
        <StopFormSheet
          position={sheet.position}
          onSave={stop => saveStops([...stops, stop])}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'edit' && (
        <StopFormSheet
          stop={stops[sheet.index]}
          onSave={stop => saveStops(insertStop(listOtherStops(sheet.index), sheet.index, stop))}
          onRemove={() => saveStops(listOtherStops(sheet.index))}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radii.card } });
