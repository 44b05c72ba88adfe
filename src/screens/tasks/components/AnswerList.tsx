import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormTile, Task, TaskAnswer } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { StoredImage } from '../../../components/media/StoredImage';
import { SectionTitle } from '../../../components/SectionTitle';
import { TintedIcon } from '../../../components/TintedIcon';
import { useLocale } from '../../../hooks/useLocale';
import { describeAnswer, TILE_KIND_ICONS } from '../taskText';
import { TaskRow } from './TaskRow';

type RowProps = { tile: FormTile; answer?: TaskAnswer; isSubmitted: boolean };

function AnswerRow({ tile, answer, isSubmitted }: RowProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Row padding="md" align="flex-start">
      <TintedIcon
        icon={TILE_KIND_ICONS[tile.kind]}
        tone={answer ? 'info' : 'neutral'}
        size="small"
      />
      <Column gap={answer?.fileIds ? 'sm' : 'none'} fill>
        <AppText variant="caption" color="muted">
          {tile.label}
        </AppText>
        {answer?.fileIds ? (
          answer.fileIds.map(fileId => (
            <StoredImage
              key={fileId}
              fileId={fileId}
              size={tile.kind === 'signature' ? 'signature' : 'full'}
              accessibilityLabel={tile.label}
            />
          ))
        ) : (
          <AppText variant={answer ? 'strong' : 'body'} selectable>
            {isSubmitted
              ? describeAnswer(t, locale, tile.kind, answer)
              : t('tasks.answers.pending')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** A task's state, followed by each tile with its submitted answer. */
export function AnswerList({
  task,
  showsDriver,
}: {
  task: Task;
  showsDriver?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <TaskRow task={task} showsDriver={showsDriver} />
      </RowGroup>
      <SectionTitle>{t('tasks.manager.answers')}</SectionTitle>
      <RowGroup>
        {task.tiles.map(tile => (
          <AnswerRow
            key={tile.id}
            tile={tile}
            answer={task.answers.find(({ tileId }) => tileId === tile.id)}
            isSubmitted={task.status === 'done'}
          />
        ))}
      </RowGroup>
    </>
  );
}
