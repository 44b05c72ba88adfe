import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetSetup } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { HeroCard } from '../../../components/HeroCard';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/Progress';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAction } from '../../../hooks/useAction';
import { useLocalValue } from '../../../hooks/useLocalValue';
import { useUserServices } from '../../../hooks/useServices';
import type { LocalValueKey } from '../../../services/LocalValues';

const IS_SETUP_HIDDEN: LocalValueKey<boolean> = { name: 'isSetupHidden' };

const STEP_ICONS = {
  hasVehicles: 'truck-outline',
  hasDrivers: 'person-add-outline',
  hasAssignments: 'clipboard-outline',
} as const;
const STEP_NAMES = Object.keys(STEP_ICONS) as (keyof FleetSetup)[];

type Props = { setup: FleetSetup };

function StepRow({ setup, step }: Props & { step: keyof FleetSetup }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`today.setup.${step}.title`);
  if (setup[step]) {
    return <ListRow icon="checkmark" tone="success" title={title} subtitle={t('common.done')} />;
  }
  if (step === 'hasAssignments' && !setup.hasDrivers) {
    return (
      <ListRow icon="lock-closed-outline" title={title} subtitle={t('today.setup.needsDriver')} />
    );
  }
  const actions = {
    hasVehicles: () => navigation.navigate('VehicleForm', {}),
    hasDrivers: () => navigation.navigate('Invite'),
    hasAssignments: () =>
      navigation.navigate('Tabs', { screen: 'Console', params: { tab: 'assign' } }),
  };
  return (
    <ListRow
      icon={STEP_ICONS[step]}
      tone="info"
      title={title}
      subtitle={t(`today.setup.${step}.hint`)}
      onPress={actions[step]}
    />
  );
}

/** The whole of Today for a fleet that no driver has joined. */
export function SetupChecklist({ setup }: Props): ReactNode {
  const { t } = useTranslation();
  const doneCount = STEP_NAMES.filter(step => setup[step]).length;
  return (
    <>
      <HeroCard>
        <Column gap="none">
          <AppText variant="title" color="onHero" role="heading">
            {t('today.setup.title')}
          </AppText>
          <AppText color="onHeroMuted">
            {t('today.setup.progress', { done: doneCount, total: STEP_NAMES.length })}
          </AppText>
        </Column>
        <ProgressBar
          fraction={doneCount / STEP_NAMES.length}
          color="heroSuccess"
          trackColor="heroOverlay"
        />
      </HeroCard>
      <RowGroup>
        {STEP_NAMES.map(step => (
          <StepRow key={step} setup={setup} step={step} />
        ))}
      </RowGroup>
    </>
  );
}

/** The steps that remain after a driver has joined. They are optional, so the manager can hide them. */
export function RemainingSetup({ setup }: Props): ReactNode {
  const { t } = useTranslation();
  const { localValues } = useUserServices();
  const { run } = useAction();
  const isHidden = useLocalValue(IS_SETUP_HIDDEN);
  const steps = STEP_NAMES.filter(step => !setup[step]);
  if (isHidden || steps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('today.setup.title')}</SectionTitle>
      <RowGroup>
        {steps.map(step => (
          <StepRow key={step} setup={setup} step={step} />
        ))}
        <Button
          variant="text"
          label={t('today.setup.hide')}
          onPress={() => run(() => localValues.set(IS_SETUP_HIDDEN, true))}
        />
      </RowGroup>
    </>
  );
}
