import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeaderboardEntry } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { useAccount } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing, type ColorName } from '../../../theme/tokens';

const MEDAL_COLORS: ColorName[] = ['heroWarning', 'muted', 'bronze'];

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = entry.driverId === useAccount().user.id;
  const name = isOwn ? t('rewards.you') : entry.driverName;
  const medalColor = entry.points > 0 ? MEDAL_COLORS[entry.rank - 1] : undefined;
  return (
    <Row
      accessible
      role="group"
      aria-label={t('rewards.entryLabel', { rank: entry.rank, name, points: entry.points })}
      style={[
        styles.row,
        isOwn && { backgroundColor: colors.background, borderColor: colors.accent },
      ]}
    >
      <View style={styles.rank}>
        {medalColor ? (
          <Icon name="medal" size={22} color={medalColor} />
        ) : (
          <AppText variant="strong" isNumeric>
            {entry.rank}
          </AppText>
        )}
      </View>
      <Avatar name={entry.driverName} size={38} />
      <Column fill>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
      </Column>
      <AppText variant="strong" isNumeric>
        {entry.points}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  rank: { minWidth: 24, alignItems: 'center' },
});
