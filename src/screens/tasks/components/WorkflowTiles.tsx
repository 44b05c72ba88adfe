import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FormTile } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import type { TileState } from '../../../domain/tasks/workflow';
import { useLocale } from '../../../hooks/useLocale';
import { useTheme } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';
import { describeAnswer } from '../taskText';

type OpenProps = PropsWithChildren<{ number: number; tile: FormTile }>;

/** The current tile. `children` is its input. */
export function OpenTile({ number, tile, children }: OpenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column
      padding="md"
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.accent }]}
    >
      <Row>
        <View style={[styles.marker, { backgroundColor: colors.accent }]}>
          <AppText variant="strong" color="onPrimary">
            {number}
          </AppText>
        </View>
        <Column fill>
          <AppText variant="strong" role="heading">
            {tile.label}
          </AppText>
        </Column>
        <Chip
          tone={tile.required ? 'info' : 'neutral'}
          label={t(tile.required ? 'tasks.workflow.required' : 'tasks.workflow.optional')}
        />
      </Row>
      {children}
    </Column>
  );
}

type ClosedProps = { number: number; state: TileState; isSkipped: boolean; onPress(): void };

/** Any other tile: answered, available or locked. */
export function ClosedTile({ number, state, isSkipped, onPress }: ClosedProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { colors, tones } = useTheme();
  const { tile, answer, isLocked } = state;
  const summary = answer || isSkipped ? describeAnswer(t, locale, tile.kind, answer) : undefined;
  const unlockedTrailing = summary ? (
    <AppText variant="label" color="accent">
      {t('common.edit')}
    </AppText>
  ) : (
    <Icon name="chevron-forward" size={18} color="muted" />
  );
  return (
    <Touchable
      accessibilityLabel={[tile.label, isLocked ? t('tasks.workflow.locked') : summary]
        .filter(Boolean)
        .join(', ')}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.card }]}
    >
      <Row padding="md">
        <View
          style={[
            styles.marker,
            { backgroundColor: tones[answer ? 'success' : 'neutral'].background },
          ]}
        >
          {answer ? (
            <Icon name="checkmark" size={20} tone="success" />
          ) : (
            <AppText variant="strong" tone="neutral">
              {number}
            </AppText>
          )}
        </View>
        <Column gap="none" fill>
          <AppText variant="strong" color={isLocked ? 'muted' : 'text'}>
            {tile.label}
          </AppText>
          {summary ? (
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {summary}
            </AppText>
          ) : null}
        </Column>
        {isLocked ? <Icon name="lock-closed" size={18} color="muted" /> : unlockedTrailing}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderRadius: radii.card },
  marker: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
