import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StatusSheet } from '../../components/duty/StatusSheet';
import { useStatusChange } from '../../components/duty/useStatusChange';
import { Row } from '../../components/Layout';
import { SosStatusBanner } from '../../components/sos/SosStatusBanner';
import { SosWideButton } from '../../components/sos/SosWideButton';
import { Touchable } from '../../components/Touchable';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { HeldMessagesNote } from '../messages/components/HeldMessagesNote';
import { NextStopCard } from '../routes/components/NextStopCard';
import { DrivingClocks } from './components/DrivingClocks';
import { DrivingStatusPill } from './components/DrivingStatusPill';

/** Covers the app while the truck moves, with only what a driver can take in at a glance. */
export function DrivingScreen({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { requestStatus, sheet } = useStatusChange();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  useEffect(() => Keyboard.dismiss(), []);
  // Back would otherwise leave the hidden screen underneath, and lose its form.
  useBackButton();

  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('tracking.driving.title')}
      style={[StyleSheet.absoluteFill, frame]}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <DrivingStatusPill />
        <SosStatusBanner />
        <DrivingClocks />
        <NextStopCard variant="driving" />
        <HeldMessagesNote />
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('tracking.driving.dismiss')}
          variant="text"
          size="compact"
          onPress={onDismiss}
        />
        <Row align="stretch">
          <Touchable
            accessibilityLabel={t('hours.changeStatus')}
            onPress={() => setIsChoosingStatus(true)}
            style={[
              styles.statusButton,
              { backgroundColor: colors.card, borderColor: colors.border },
            ]}
          >
            <AppText variant="heading" align="center" maxFontSizeMultiplier={1.2}>
              {t('hours.changeStatus')}
            </AppText>
          </Touchable>
          <View style={styles.sosButton}>
            <SosWideButton />
          </View>
        </Row>
      </View>
      {isChoosingStatus && (
        <StatusSheet onSelect={requestStatus} onClose={() => setIsChoosingStatus(false)} />
      )}
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  statusButton: { flex: 3, minHeight: 64, borderWidth: 1, borderRadius: radii.card },
  sosButton: { flex: 2 },
});
