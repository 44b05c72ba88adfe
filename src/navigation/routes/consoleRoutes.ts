import {
  AuditExportScreen,
  type AuditExportParams,
} from '../../screens/manager/audit/AuditExportScreen';
import {
  DriverDetailScreen,
  type DriverDetailParams,
} from '../../screens/manager/drivers/DriverDetailScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DataDeletionScreen } from '../../screens/settings/DataDeletionScreen';
import { FleetDetailsScreen } from '../../screens/settings/FleetDetailsScreen';

export type ConsoleParams = {
  About: undefined;
  ChangePassword: undefined;
  DataDeletion: undefined;
  AuditExport: AuditExportParams;
  DriverDetail: DriverDetailParams;
  FleetDetails: undefined;
};

const sharedRoutes = {
  About: AboutScreen,
  ChangePassword: ChangePasswordScreen,
  DataDeletion: DataDeletionScreen,
};

export const consoleRoutes = {
  driver: sharedRoutes,
  manager: {
    ...sharedRoutes,
    AuditExport: AuditExportScreen,
    DriverDetail: DriverDetailScreen,
    FleetDetails: FleetDetailsScreen,
  },
};
