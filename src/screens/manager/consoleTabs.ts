import { DriversTab } from './drivers/DriversTab';
import { VehiclesTab } from './vehicles/VehiclesTab';
import { SafetyTab } from './safety/SafetyTab';
import { DefectsTab } from './defects/DefectsTab';
import { KudosTab } from './kudos/KudosTab';
import { SosTab } from './sos/SosTab';
import { AssignTab } from './AssignTab';

export const CONSOLE_TABS = {
  drivers: DriversTab,
  vehicles: VehiclesTab,
  assign: AssignTab,
  safety: SafetyTab,
  defects: DefectsTab,
  kudos: KudosTab,
  sos: SosTab,
};

export type ConsoleTabName = keyof typeof CONSOLE_TABS;
