import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import { callEmergencyNumber, EMERGENCY_NUMBER } from '../../services/sos/callEmergencyNumber';
import { raiseSos } from '../../services/sos/raiseSos';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

type ChoiceProps = {
  icon: IconName;
  title: string;
  hint: string;
  isFilled?: boolean;
  isBusy: boolean;
  onPress(): void;
};

function Choice({ icon, title, hint, isFilled, isBusy, onPress }: ChoiceProps): ReactNode {
  const { colors, tones } = useTheme();
  const foreground = isFilled ? ({ color: 'onHero' } as const) : ({ tone: 'danger' } as const);
  const backgroundColor = isFilled ? colors.alarm : tones.danger.background;
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={hint}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.choice, { backgroundColor }, isBusy && styles.busy]}
    >
      <Icon name={icon} size={30} {...foreground} />
      <Column gap="none" fill>
        <AppText variant="heading" {...foreground}>
          {title}
        </AppText>
        <AppText variant="caption" {...foreground}>
          {hint}
        </AppText>
      </Column>
    </Touchable>
  );
}

export function SosChoices({ onFlagged }: { onFlagged(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const call = useAction();
  const flag = useAction();
  const hasLocation = useAppSelector(state => state.device.permissions.location === 'granted');
  const flagEmergency = async (): Promise<void> => {
    if (await flag.run(() => raiseSos(services))) {
      services.native.playHaptic('success');
      onFlagged();
    }
  };
  return (
    <>
      <AppText color="muted">{t('sos.sheetMessage')}</AppText>
      {/* Above the choices, so that "Flag emergency" stays clear of where Cancel appears. */}
      {!hasLocation && (
        <Banner
          tone="warning"
          icon="location-outline"
          title={t('sos.noLocationTitle')}
          message={t('sos.noLocationMessage')}
        />
      )}
      <Choice
        isFilled
        icon="call"
        title={t('sos.call')}
        hint={t('sos.callHint', { number: EMERGENCY_NUMBER })}
        isBusy={call.isRunning}
        onPress={() => call.run(() => callEmergencyNumber(services))}
      />
      <Choice
        icon="flag"
        title={t('sos.flag')}
        hint={t('sos.flagHint')}
        isBusy={flag.isRunning}
        onPress={flagEmergency}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 88,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  busy: { opacity: 0.6 },
});
