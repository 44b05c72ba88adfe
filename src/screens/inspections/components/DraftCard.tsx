import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { DvirDraft } from '../../../domain/inspections/draft';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useUserServices } from '../../../hooks/useServices';
import { DVIR_DRAFT } from '../../../services/work/inspectionDrafts';

export function DraftCard({ draft }: { draft: DvirDraft }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { run } = useAction();
  const { localValues } = useUserServices();
  const discardDraft = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('inspections.draft.discardTitle'),
      message: t('inspections.draft.discardMessage'),
      confirmLabel: t('inspections.draft.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => localValues.remove(DVIR_DRAFT));
    }
  };
  return (
    <RowGroup>
      <ListRow
        icon="create-outline"
        tone="info"
        title={t('inspections.draft.title')}
        subtitle={t('inspections.draft.started', { time: format.dateTime(draft.startedAt) })}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-outline"
            accessibilityLabel={t('inspections.draft.discard')}
            onPress={discardDraft}
          />
        }
      />
    </RowGroup>
  );
}
