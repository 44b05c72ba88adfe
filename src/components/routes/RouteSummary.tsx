import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../api/generated/endpoints';
import { countArrivals } from '../../domain/routes/progress';
import { joinDetails } from '../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../Progress';
import { STATUS_APPEARANCES } from './appearance';

/** A route's status and how many of its stops are reached. */
export function RouteSummary({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stops, status } = route;
  const arrivalCount = countArrivals(stops);
  return (
    <Column gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <AppText variant="label">
          {joinDetails(
            t('routes.progress', { arrivalCount, count: stops.length }),
            stops.length > 1 && format.distance(route.distanceKm),
          )}
        </AppText>
        <Chip {...STATUS_APPEARANCES[status]} label={t(`routes.statuses.${status}`)} />
      </Row>
      <ProgressBar
        fraction={arrivalCount / stops.length}
        color={status === 'done' ? 'success' : 'accent'}
      />
    </Column>
  );
}
