import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/ToastProvider';
import { useHasPin } from '../useHasPin';
import { PinSheet } from './PinSheet';

export function PinSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const isSet = useHasPin(isOpen);
  const handleSaved = async (): Promise<void> => {
    setIsOpen(false);
    showToast({ tone: 'success', message: t('report.pin.saved') });
  };
  return (
    <>
      <ListRow
        icon="keypad-outline"
        tone="violet"
        title={t('report.pin.title')}
        value={
          isSet === undefined ? undefined : t(isSet ? 'report.pin.isSet' : 'report.pin.isNotSet')
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinSheet purpose="change" onAccepted={handleSaved} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
