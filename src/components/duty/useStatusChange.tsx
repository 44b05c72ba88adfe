import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DutyStatus, Vehicle } from '../../api/generated/endpoints';
import { useAction } from '../../hooks/useAction';
import { useUserServices } from '../../hooks/useServices';
import { changeDutyStatus } from '../../services/dutyStatus';
import { selectLogbook } from '../../store/logbookSelectors';
import { selectCurrentVehicle, selectVehicles } from '../../store/vehicleSelectors';
import { useToast } from '../ToastProvider';
import { VehicleSheet } from './VehicleSheet';

type StatusChangeFlow = {
  requestStatus(status: DutyStatus): void;
  /** The sheet that the flow has open, if any. Render it beside the control. */
  sheet: ReactNode;
};

/** Changes the duty status. Driving first needs a vehicle that is in service, if the fleet has vehicles. */
export function useStatusChange(): StatusChangeFlow {
  const { t } = useTranslation();
  const services = useUserServices();
  const showToast = useToast();
  const { run } = useAction();
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false);

  const recordStatus = async (status: DutyStatus): Promise<void> => {
    if (await run(() => changeDutyStatus(services, { status }))) {
      services.native.playHaptic('selection');
    }
  };
  const startDriving = (vehicle: Vehicle | undefined): void => {
    if (vehicle?.outOfService) {
      showToast({
        tone: 'danger',
        message: t('hours.vehicle.drivingRefused', { unitNo: vehicle.unitNo }),
      });
    } else {
      recordStatus('D');
    }
  };
  const requestStatus = (status: DutyStatus): void => {
    const state = services.store.getState();
    const current = selectLogbook(state).lastStatusChange?.payload;
    const vehicle = selectCurrentVehicle(state);
    if (status === current?.status && !current.specialCategory) {
      return;
    }
    if (status !== 'D') {
      recordStatus(status);
    } else if (
      (!vehicle || vehicle.retired) &&
      selectVehicles(state).some(({ retired }) => !retired)
    ) {
      setIsChoosingVehicle(true);
    } else {
      startDriving(vehicle);
    }
  };
  const sheet = isChoosingVehicle && (
    <VehicleSheet onSelected={startDriving} onClose={() => setIsChoosingVehicle(false)} />
  );
  return { requestStatus, sheet };
}
