import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery } from '../../../api/generated/endpoints';
import { StackHeader } from '../../../components/Headers';
import { Screen } from '../../../components/Screen';
import { InspectionList } from '../vehicles/InspectionList';

export function DriverInspectionsScreen({
  route,
}: StaticScreenProps<{ driverId: string }>): ReactNode {
  const { driverId } = route.params;
  const { t } = useTranslation();
  const driver = useListUsersQuery().data?.find(({ id }) => id === driverId);
  return (
    <Screen
      header={<StackHeader title={t('inspections.title')} subtitle={driver?.displayName} />}
      isScrollable={false}
    >
      <InspectionList filter={{ driverId }} />
    </Screen>
  );
}
