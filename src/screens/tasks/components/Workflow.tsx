import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Task } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { joinDetails } from '../../../domain/text';
import { MINUTE_SECONDS } from '../../../domain/time';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { describeTaskTime } from '../taskText';
import { useWorkflow } from '../useWorkflow';
import { TileInput } from './TileInput';
import { ClosedTile, OpenTile } from './WorkflowTiles';

/** Leaves the previous tile visible above the open one. */
const SCROLL_MARGIN = 80;

export function Workflow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_SECONDS);
  const isOnline = useAppSelector(state => state.device.isOnline);
  const scrollViewRef = useRef<ScrollView>(null);
  const { draft, states, action, editEntry, openTile } = useWorkflow(task);
  const { currentIndex } = draft;
  const tileCount = states.length;
  const header = (
    <>
      <StackHeader
        title={task.title}
        subtitle={joinDetails(
          task.dueAt && describeTaskTime(t, format, task, now),
          t('tasks.workflow.step', { number: currentIndex + 1, tileCount }),
        )}
      />
      <ProgressBar fraction={states.filter(state => state.answer).length / tileCount} />
    </>
  );
  return (
    <Screen header={header} footer={<Button {...action} />} isScrollable={false}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {states.map((state, index) =>
          index === currentIndex ? (
            <View
              key={state.tile.id}
              onLayout={({ nativeEvent }) =>
                scrollViewRef.current?.scrollTo({
                  y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN),
                })
              }
            >
              <OpenTile number={index + 1} tile={state.tile}>
                <TileInput
                  state={state}
                  entry={draft.entriesByTileId[state.tile.id] ?? {}}
                  onChange={entry => editEntry(state.tile.id, entry)}
                />
              </OpenTile>
            </View>
          ) : (
            <ClosedTile
              key={state.tile.id}
              number={index + 1}
              state={state}
              isSkipped={index < currentIndex && !state.answer}
              onPress={() => openTile(index)}
            />
          ),
        )}
        {!isOnline && (
          <Row gap="sm" justify="center">
            <Icon name="cloud-offline-outline" size={16} color="muted" />
            <AppText variant="caption" color="muted">
              {t('tasks.workflow.offline')}
            </AppText>
          </Row>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.xl + spacing.sm },
});
