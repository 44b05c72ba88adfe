import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '../api/generated/endpoints';
import { useLocale } from '../hooks/useLocale';
import { LANGUAGE_NAMES } from '../i18n';
import { useAppDispatch } from '../store/hooks';
import { preferencesChanged } from '../store/preferencesSlice';
import { ChoiceSheet } from './ChoiceList';

const CHOICES = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Locale,
  label,
}));

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChoiceSheet
      title={t('settings.language')}
      choices={CHOICES}
      selectedValue={useLocale()}
      onSelect={locale => dispatch(preferencesChanged({ locale }))}
      onClose={onClose}
    />
  );
}
