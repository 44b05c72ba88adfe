import { DriversTab } from './drivers/DriversTab';
import { VehiclesTab } from './vehicles/VehiclesTab';

export const CONSOLE_TABS = { drivers: DriversTab, vehicles: VehiclesTab };

export type ConsoleTabName = keyof typeof CONSOLE_TABS;
