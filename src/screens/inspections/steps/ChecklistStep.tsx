import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DvirItem, DvirItemCode } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceSheet } from '../../../components/ChoiceList';
import { Row } from '../../../components/Layout';
import { countItems, DVIR_ITEM_CODES, getItemResult } from '../../../domain/inspections/draft';
import { useRuntime } from '../../../hooks/useServices';
import { DVIR_ITEM_ICONS } from '../itemIcons';
import type { InspectionFlow } from '../useInspectionFlow';
import { ChecklistTile } from './ChecklistTile';
import { DefectSheet } from './DefectSheet';
import { StepScreen } from './StepScreen';

export function ChecklistStep({ flow }: { flow: InspectionFlow }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useRuntime().native;
  const { draft } = flow;
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const [defectCode, setDefectCode] = useState<DvirItemCode>();
  const itemCount = DVIR_ITEM_CODES.length;
  const uncheckedCount = countItems(draft, 'unchecked');
  const checkedCount = itemCount - uncheckedCount;

  const saveItem = (item: DvirItem): void =>
    flow.updateDraft({ items: { ...draft.items, [item.code]: item } });
  const handleTilePress = (code: DvirItemCode): void => {
    if (draft.items[code]) {
      setDefectCode(code);
    } else {
      playHaptic('selection');
      saveItem({ code, passed: true });
    }
  };
  const getBlockerLabel = (): string | undefined => {
    if (countItems(draft, 'incomplete') > 0) {
      return t('inspections.checklist.noteMissing');
    }
    return uncheckedCount > 0
      ? t('inspections.checklist.remaining', { count: uncheckedCount })
      : undefined;
  };
  return (
    <StepScreen
      flow={flow}
      detail={t('inspections.checklist.progress', { checkedCount, itemCount })}
      fraction={checkedCount / itemCount}
      blockerLabel={getBlockerLabel()}
      onAction={flow.goForward}
    >
      <AppText variant="caption" color="muted">
        {t('inspections.checklist.hint')}
      </AppText>
      <Row gap="sm" align="stretch" wrap>
        {DVIR_ITEM_CODES.map(code => (
          <ChecklistTile
            key={code}
            code={code}
            result={getItemResult(draft.items[code])}
            onPress={() => handleTilePress(code)}
          />
        ))}
      </Row>
      <Button
        variant="secondary"
        icon="warning-outline"
        label={t('inspections.checklist.report')}
        onPress={() => setIsChoosingItem(true)}
      />
      {isChoosingItem && (
        <ChoiceSheet<DvirItemCode>
          title={t('inspections.checklist.report')}
          choices={DVIR_ITEM_CODES.map(value => ({
            value,
            label: t(`inspections.items.${value}`),
            icon: DVIR_ITEM_ICONS[value],
          }))}
          onSelect={setDefectCode}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
      {defectCode && (
        <DefectSheet
          code={defectCode}
          unitNo={flow.vehicle?.unitNo ?? ''}
          savedDefect={draft.items[defectCode]?.defect}
          onChange={saveItem}
          onClose={() => setDefectCode(undefined)}
        />
      )}
    </StepScreen>
  );
}
