import type { DvirItemCode } from '../../api/generated/endpoints';
import type { IconName } from '../../components/Icon';

export const DVIR_ITEM_ICONS: Record<DvirItemCode, IconName> = {
  brakes: 'disc-outline',
  tyres: 'radio-button-on-outline',
  lights: 'bulb-outline',
  coupling: 'link-outline',
  mirrors: 'eye-outline',
  horn: 'megaphone-outline',
  wipers: 'rainy-outline',
  fluids: 'water-outline',
  parkingBrake: 'hand-left-outline',
  steering: 'help-buoy-outline',
  wheels: 'aperture-outline',
  emergencyEquipment: 'medkit-outline',
};
