import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssignedModule } from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { StackHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { MODULE_POINTS } from '../../../domain/training';
import { RingHero } from './RingHero';

/** The end of a module that has no quiz. */
export function CompletionStep({
  module,
  isFirstPass,
}: {
  module: AssignedModule;
  isFirstPass: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = module.cards.length;
  return (
    <Screen
      header={<StackHeader title={module.title} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <RingHero
        fraction={1}
        value={String(total)}
        caption={t('training.ofTotal', { total })}
        title={t('training.result.completed')}
        message={t('training.cardCount', { count: total })}
      >
        {isFirstPass && (
          <Chip
            tone="success"
            icon="star"
            label={t('training.result.points', { points: MODULE_POINTS })}
          />
        )}
      </RingHero>
      <SectionTitle>{t('training.result.covered')}</SectionTitle>
      <RowGroup>
        {module.cards.map((card, index) => (
          <ListRow key={index} icon="checkmark" tone="success" title={card.heading} />
        ))}
      </RowGroup>
    </Screen>
  );
}
