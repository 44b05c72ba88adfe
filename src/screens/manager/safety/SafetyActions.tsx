import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';

/** A manager's two ways to start, for one driver or for a driver still to be chosen. */
export function SafetyActions({ driverId }: { driverId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        icon="add"
        label={t('safety.manager.logEvent')}
        onPress={() => navigation.navigate('SafetyEventForm', { driverId })}
      />
      <Button
        fill
        variant="secondary"
        icon="school-outline"
        label={t('safety.manager.coach')}
        onPress={() => navigation.navigate('CoachingForm', { driverId })}
      />
    </Row>
  );
}
