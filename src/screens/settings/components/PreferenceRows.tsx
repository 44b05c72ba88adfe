import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { ChoiceSheet } from '../../../components/ChoiceList';
import { LanguageSheet } from '../../../components/LanguageSheet';
import { ListRow } from '../../../components/ListRow';
import type { DistanceUnit } from '../../../domain/distance';
import { useLocale } from '../../../hooks/useLocale';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged, type Appearance } from '../../../store/preferencesSlice';
import { NotificationSettingsRow } from '../../notifications/components/NotificationSettingsRow';

const UNITS: DistanceUnit[] = ['mi', 'km'];
const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { distanceUnit, appearance } = useAppSelector(state => state.preferences);
  const [openSheet, setOpenSheet] = useState<'language' | 'units' | 'appearance'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          tone="info"
          title={t('settings.language')}
          value={LANGUAGE_NAMES[locale]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="speedometer-outline"
          tone="cyan"
          title={t('settings.units')}
          value={t(`settings.unitNames.${distanceUnit}`)}
          onPress={() => setOpenSheet('units')}
        />
        <ListRow
          icon="contrast-outline"
          tone="violet"
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <NotificationSettingsRow />
      </RowGroup>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'units' && (
        <ChoiceSheet
          title={t('settings.units')}
          choices={UNITS.map(value => ({ value, label: t(`settings.unitNames.${value}`) }))}
          selectedValue={distanceUnit}
          onSelect={value => dispatch(preferencesChanged({ distanceUnit: value }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <ChoiceSheet
          title={t('settings.appearance')}
          choices={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
          selectedValue={appearance}
          onSelect={value => dispatch(preferencesChanged({ appearance: value }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
