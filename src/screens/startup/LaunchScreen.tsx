import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { HeroGradient } from '../../components/HeroCard';
import { Column } from '../../components/Layout';
import { Logo } from '../../components/Logo';

export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      fill
      align="center"
      justify="center"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
    >
      <StatusBar barStyle="light-content" />
      <HeroGradient />
      <Logo size={88} />
    </Column>
  );
}
