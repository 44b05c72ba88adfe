import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';

type Props = PropsWithChildren<{
  name: string;
  index: number;
  itemCount: number;
  minimumCount: number;
  /** Decides whether removal asks first. */
  hasContent(): boolean;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}>;

/** The frame of one card or question in the editor, with its order and remove buttons. */
export function EditorCard({
  name,
  index,
  itemCount,
  minimumCount,
  hasContent,
  onMove,
  onRemove,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmRemoval = async (): Promise<void> => {
    const question = {
      title: t('training.editor.removeTitle', { name }),
      message: t('training.editor.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (!hasContent() || (await confirm(question))) {
      onRemove(index);
    }
  };
  return (
    <Card padding="md">
      <Row gap="none">
        <Column fill>
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
        </Column>
        <IconButton
          icon="arrow-up"
          variant="plain"
          accessibilityLabel={t('training.editor.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="plain"
          accessibilityLabel={t('training.editor.moveDown', { name })}
          isDisabled={index === itemCount - 1}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          accessibilityLabel={t('training.editor.remove', { name })}
          isDisabled={itemCount <= minimumCount}
          onPress={confirmRemoval}
        />
      </Row>
      {children}
    </Card>
  );
}
