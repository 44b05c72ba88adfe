import { useTranslation } from 'react-i18next';
import type { Locale } from '../api/generated/endpoints';
import { resolveLocale } from '../i18n';

export function useLocale(): Locale {
  return resolveLocale(useTranslation().i18n.language);
}
