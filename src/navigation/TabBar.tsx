import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import type { TabParams } from './types';

export type TabDefinition = {
  name: keyof TabParams;
  component: ComponentType<never>;
  icon: IconName;
  activeIcon: IconName;
  Badge?: ComponentType;
};

type Props = BottomTabBarProps & { tabs: TabDefinition[]; centerAction?: ReactNode };

/** Tabs with a bar over the active one, around an optional raised control. */
export function TabBar({ state, navigation, insets, tabs, centerAction }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const buttons = tabs.map(({ name, icon, activeIcon, Badge }, index) => {
    const isActive = index === state.index;
    const color = isActive ? 'primary' : 'muted';
    const label = t(`common.tabs.${name}`);
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        accessibilityLabel={label}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        {isActive && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
        <View>
          <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
          {Badge && <Badge />}
        </View>
        <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);
  const groups = centerAction
    ? [buttons.slice(0, middleIndex), buttons.slice(middleIndex)]
    : [buttons];
  const [firstGroup, secondGroup] = groups.map((group, index) => (
    <View key={index} role="tablist" style={[styles.group, { flex: group.length }]}>
      {group}
    </View>
  ));
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {firstGroup}
      {centerAction ? <View style={styles.center}>{centerAction}</View> : null}
      {secondGroup}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  group: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  center: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  indicator: { position: 'absolute', top: 0, width: 24, height: 3, borderRadius: radii.pill },
});
