import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api, type SosFlag } from '../../api/generated/endpoints';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Divider } from '../Layout';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { SosFlagDetails } from './SosFlagDetails';

function OpenFlagsBanner({ flags }: { flags: SosFlag[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(20);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { driverName, unitNo, occurredAt } = flags[flags.length - 1];
  const title = t('sos.alertTitle', { name: driverName });
  const details = joinDetails(
    unitNo && t('common.unit', { unitNo }),
    format.timeAgo(occurredAt, now),
    flags.length > 1 && t('sos.moreAlerts', { count: flags.length - 1 }),
  );
  const openConversation = (driverId: string): void => {
    setIsSheetOpen(false);
    navigation.navigate('Conversation', { driverId });
  };
  return (
    <View role="alert" aria-live="assertive">
      <Touchable
        accessibilityLabel={`${title}, ${details}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.banner, { backgroundColor: colors.alarm }]}
      >
        <Icon name="alert-circle" size={26} color="onHero" />
        <Column gap="none" fill>
          <AppText maxFontSizeMultiplier={1.3} variant="strong" color="onHero">
            {title}
          </AppText>
          <AppText maxFontSizeMultiplier={1.3} variant="caption" color="onHero">
            {details}
          </AppText>
        </Column>
        <View style={[styles.action, { backgroundColor: colors.onHero }]}>
          <AppText maxFontSizeMultiplier={1.3} variant="strong" color="alarm">
            {t('common.open')}
          </AppText>
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('sos.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          {flags.map((flag, index) => (
            <Fragment key={flag.id}>
              {index > 0 && <Divider />}
              <SosFlagDetails flag={flag} onMessage={() => openConversation(flag.driverId)} />
            </Fragment>
          ))}
        </Sheet>
      )}
    </View>
  );
}

/** Stays on every manager screen until each flag is acknowledged. `startRealtime` keeps its data fresh. */
export function SosAlertBanner(): ReactNode {
  const { data: flags } = api.endpoints.listOpenSosFlags.useQueryState();
  return flags?.length ? <OpenFlagsBanner flags={flags} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  action: { paddingHorizontal: spacing.lg, paddingVertical: 10, borderRadius: radii.input },
});
