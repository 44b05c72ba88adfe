import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { StatusSheet } from '../../../components/duty/StatusSheet';
import { useStatusChange } from '../../../components/duty/useStatusChange';
import { VehicleChip } from '../../../components/duty/VehicleChip';
import { Greeting } from '../../../components/Greeting';
import { Column, Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../domain/text';
import { formatDuration } from '../../../domain/time';
import { useHours } from '../../../hooks/useHours';
import { useAccount } from '../../../hooks/useServices';
import { dutyColors, spacing } from '../../../theme/tokens';
import { NotificationBell } from '../../../components/notifications/NotificationBell';

function StatusChip({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { status, statusSeconds } = useHours();
  const label = joinDetails(
    t(`common.statuses.${status}`),
    statusSeconds !== undefined && formatDuration(statusSeconds),
  );
  return (
    <Touchable accessibilityLabel={`${t('hours.changeStatus')}, ${label}`} onPress={onPress}>
      <Chip
        label={label}
        tone={dutyColors[status].tone}
        icon="ellipse"
        trailingIcon="chevron-down"
      />
    </Touchable>
  );
}

export function HomeHeader(): ReactNode {
  const { user } = useAccount();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const { requestStatus, sheet } = useStatusChange();
  return (
    <Row>
      <Avatar name={user.displayName} />
      <Column gap="none" fill>
        <Greeting />
        <Row wrap gap="sm" rowGap="none" style={styles.chips}>
          <StatusChip onPress={() => setIsChoosingStatus(true)} />
          <VehicleChip />
        </Row>
      </Column>
      <NotificationBell />
      {isChoosingStatus && (
        <StatusSheet onSelect={requestStatus} onClose={() => setIsChoosingStatus(false)} />
      )}
      {sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
