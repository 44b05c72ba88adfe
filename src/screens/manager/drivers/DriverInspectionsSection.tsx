import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListDvirsQuery } from '../../../api/generated/endpoints';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SectionTitle } from '../../../components/SectionTitle';
import { InspectionRow } from '../../inspections/components/InspectionRow';

const VISIBLE_ROW_COUNT = 3;

type Props = { driverId: string };

export function DriverInspectionsSection({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListDvirsQuery({ driverId });
  return (
    <>
      <SectionTitle>{t('inspections.title')}</SectionTitle>
      <QueryView query={query}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow icon="construct-outline" title={t('inspections.emptyTitle')} />
            )}
            {items.slice(0, VISIBLE_ROW_COUNT).map(inspection => (
              <InspectionRow key={inspection.id} inspection={inspection} />
            ))}
            {items.length > VISIBLE_ROW_COUNT && (
              <ListRow
                title={t('inspections.seeAll')}
                onPress={() => navigation.navigate('DriverInspections', { driverId })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
