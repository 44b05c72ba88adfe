import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useServices';

const CREDITS = [
  {
    key: 'geonames',
    name: 'GeoNames',
    icon: 'location-outline',
    url: 'https://www.geonames.org/about.html',
  },
  {
    key: 'mapbox',
    name: '© Mapbox',
    icon: 'map-outline',
    url: 'https://www.mapbox.com/about/maps',
  },
  {
    key: 'openStreetMap',
    name: '© OpenStreetMap',
    icon: 'earth-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'typeface',
    name: 'Plus Jakarta Sans',
    icon: 'text-outline',
    url: 'https://github.com/tokotype/PlusJakartaSans',
  },
  {
    key: 'icons',
    name: 'Ionicons',
    icon: 'shapes-outline',
    url: 'https://github.com/ionic-team/ionicons',
  },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, links } = useRuntime().native;
  const { run } = useAction();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <HeroCard>
        <Row gap="lg">
          <Logo size={56} />
          <Column gap="none" fill>
            <AppText variant="title" color="onHero">
              Dutyline
            </AppText>
            <AppText color="onHeroMuted">
              {t('settings.about.version', { version: device.getAppVersion() })}
            </AppText>
          </Column>
        </Row>
      </HeroCard>
      <Banner
        tone="info"
        icon="information-circle-outline"
        title={t('auth.notEldTitle')}
        message={t('auth.notEldMessage')}
      />
      <SectionTitle>{t('settings.about.credits')}</SectionTitle>
      <RowGroup>
        {CREDITS.map(({ key, name, icon, url }) => (
          <ListRow
            key={key}
            icon={icon}
            title={name}
            subtitle={t(`settings.about.${key}`)}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => run(() => links.openUrl(url))}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
