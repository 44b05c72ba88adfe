import { CreateFleetScreen } from '../../screens/auth/CreateFleetScreen';
import { JoinFleetScreen } from '../../screens/auth/JoinFleetScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { InviteScreen } from '../../screens/manager/drivers/InviteScreen';
import {
  VehicleFormScreen,
  type VehicleFormParams,
} from '../../screens/manager/vehicles/VehicleFormScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { DeactivatedScreen } from '../../screens/startup/DeactivatedScreen';
import { RestoreScreen } from '../../screens/startup/RestoreScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';

export type AccountParams = {
  CreateFleet: undefined;
  JoinFleet: undefined;
  ResetPassword: { email: string };
  Profile: undefined;
  Sync: undefined;
  Invite: undefined;
  VehicleForm: VehicleFormParams;
};

export const AUTH_ROUTES = {
  SignIn: SignInScreen,
  CreateFleet: CreateFleetScreen,
  JoinFleet: JoinFleetScreen,
  ResetPassword: ResetPasswordScreen,
};
export const RESTORE_ROUTES = { Restore: RestoreScreen };
export const DEACTIVATED_ROUTES = { Deactivated: DeactivatedScreen };

const sharedRoutes = { Profile: ProfileScreen, Sync: SyncScreen };

export const accountRoutes = {
  driver: sharedRoutes,
  manager: { ...sharedRoutes, Invite: InviteScreen, VehicleForm: VehicleFormScreen },
};
