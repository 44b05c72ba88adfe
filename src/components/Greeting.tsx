import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useNow';
import { useAccount } from '../hooks/useServices';
import { AppText } from './AppText';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactNode {
  const { t } = useTranslation();
  const [firstName] = useAccount().user.displayName.split(' ');
  const partOfDay = getPartOfDay(new Date(useNow(60) * 1000).getHours());
  return (
    <AppText variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {t(`common.greetings.${partOfDay}`, { firstName })}
    </AppText>
  );
}
