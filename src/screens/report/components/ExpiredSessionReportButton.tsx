import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useHasPin } from '../useHasPin';
import { PinSheet } from './PinSheet';

/** Opens the report from Sign-in for a driver whose session has expired, if they have set a PIN. */
export function ExpiredSessionReportButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isPinSet = useHasPin();
  const openReport = async (): Promise<void> => {
    setIsOpen(false);
    navigation.navigate('ExpiredSessionReport');
  };
  return isPinSet ? (
    <>
      <Button
        variant="secondary"
        icon="shield-outline"
        label={t('report.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinSheet purpose="view" onAccepted={openReport} onClose={() => setIsOpen(false)} />
      )}
    </>
  ) : null;
}
