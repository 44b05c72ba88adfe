import throttle from 'lodash.throttle';
import type { PositionReport } from '../../api/generated/endpoints';
import type { Position } from '../../domain/geo/position';
import type { RootState } from '../../store';
import { observeStore } from '../../store/observeStore';
import { selectIsOnDuty, selectPosition } from '../../store/trackingSelectors';
import type { BackgroundService } from '../types';

const REPORT_INTERVAL_MS = 2 * 60_000;

function selectReportablePosition(state: RootState): Position | undefined {
  const canSend = state.device.isOnline && state.session.account?.status === 'active';
  return canSend && selectIsOnDuty(state) ? selectPosition(state) : undefined;
}

/** Tells the server the latest on-duty position. Reports bypass the outbox, where they would form a track. */
export const startPositionReports: BackgroundService = ({ store, http, clock }) => {
  const reportPosition = throttle(() => {
    const position = selectReportablePosition(store.getState());
    if (position) {
      const report: PositionReport = {
        ...position,
        occurredAt: new Date(clock.getNowMs()).toISOString(),
      };
      // A failed report is not retried, because the next one replaces it.
      http.put('/me/position', report).catch(() => undefined);
    }
  }, REPORT_INTERVAL_MS);
  const unsubscribe = observeStore(
    store,
    selectReportablePosition,
    position => position && reportPosition(),
  );
  return () => {
    unsubscribe();
    reportPosition.cancel();
  };
};
