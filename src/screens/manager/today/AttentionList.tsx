import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttentionItem } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import type { UnixSeconds } from '../../../domain/time';
import { AttentionRow } from './AttentionRow';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

export function AttentionList({
  items,
  now,
}: {
  items: AttentionItem[];
  now: UnixSeconds;
}): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <>
      <SectionTitle>{t('today.needsAttention')}</SectionTitle>
      <RowGroup>
        {items.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('today.allClearTitle')}
            subtitle={t('today.allClearMessage')}
          />
        )}
        {items.slice(0, rowCount).map(item => (
          <AttentionRow key={`${item.kind} ${item.recordId} ${item.date}`} item={item} now={now} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('today.showMore', { count: Math.min(hiddenCount, ROW_COUNT_INCREMENT) })}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
    </>
  );
}
