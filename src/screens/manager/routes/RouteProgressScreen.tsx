import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../api/apiError';
import {
  useCancelRouteMutation,
  useGetRouteQuery,
  type Route,
} from '../../../api/generated/endpoints';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { RouteOverview } from '../../../components/routes/RouteOverview';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { toStopRequest } from '../../../domain/routes/timeline';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../hooks/useServices';

/** Arrivals come over the socket. ETAs also change with time and position, which send no event. */
const ETA_REFRESH_INTERVAL_MS = 60_000;

function EditButton({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, driverId, startsAt, stops } = route;
  const params = { editedRouteId: id, name, driverId, startsAt, stops: stops.map(toStopRequest) };
  return (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('routes.edit')}
      onPress={() => navigation.navigate('RouteBuilder', params)}
    />
  );
}

function RouteButtons({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const action = useAction();
  const [cancelRoute] = useCancelRouteMutation();
  const handleCancel = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('routes.cancel.title'),
      message: t('routes.cancel.message', { name: route.driverName }),
      confirmLabel: t('routes.cancel.action'),
      cancelLabel: t('routes.cancel.keep'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await action.run(() => cancelRoute(route.id).unwrap(), t('routes.cancel.done')))
    ) {
      navigation.goBack();
    }
  };
  const handleCopy = (): void =>
    navigation.navigate('RouteBuilder', {
      name: route.name,
      stops: route.stops.map(toStopRequest),
    });
  return (
    <Row gap="sm" align="stretch">
      {route.status !== 'done' && (
        <Button
          fill
          variant="secondary"
          label={t('routes.cancel.action')}
          isLoading={action.isRunning}
          onPress={handleCancel}
        />
      )}
      <Button fill icon="copy-outline" label={t('routes.copy')} onPress={handleCopy} />
    </Row>
  );
}

export function RouteProgressScreen({
  route: { params },
}: StaticScreenProps<{ routeId: string }>): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const format = useFormat(timezone);
  const query = useGetRouteQuery(params.routeId, {
    pollingInterval: ETA_REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const isMissing = query.error !== undefined && toApiError(query.error).code === 'not_found';
  const route = isMissing ? undefined : query.currentData;
  const header = (
    <StackHeader
      title={route?.name ?? t('routes.route')}
      subtitle={route && joinDetails(route.driverName, format.dateTime(route.startsAt))}
      action={route?.status === 'assigned' && <EditButton route={route} />}
    />
  );
  return (
    <Screen
      header={header}
      footer={route && <RouteButtons route={route} />}
      onRefresh={query.refetch}
    >
      {isMissing ? (
        <EmptyState
          icon="map-outline"
          tone="neutral"
          title={t('routes.missing.title')}
          message={t('routes.missing.message')}
        />
      ) : (
        <QueryView query={query}>
          {data => <RouteOverview route={data} timezone={timezone} />}
        </QueryView>
      )}
    </Screen>
  );
}
