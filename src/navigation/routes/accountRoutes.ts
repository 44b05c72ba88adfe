import { CreateFleetScreen } from '../../screens/auth/CreateFleetScreen';
import { JoinFleetScreen } from '../../screens/auth/JoinFleetScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignedOutDeletionScreen } from '../../screens/auth/SignedOutDeletionScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { InviteScreen } from '../../screens/manager/drivers/InviteScreen';
import {
  VehicleFormScreen,
  type VehicleFormParams,
} from '../../screens/manager/vehicles/VehicleFormScreen';
import { DataDeletionScreen } from '../../screens/settings/DataDeletionScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { DeactivatedScreen } from '../../screens/startup/DeactivatedScreen';
import { RestoreScreen } from '../../screens/startup/RestoreScreen';
import { SyncScreen } from '../../screens/sync/SyncScreen';

export type AccountParams = {
  SignIn: undefined;
  CreateFleet: undefined;
  JoinFleet: undefined;
  ResetPassword: { email: string };
  SignedOutDeletion: { email: string };
  /** A name of its own keeps an open `DataDeletion` from outliving the tabs below it. */
  DeactivatedDeletion: undefined;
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
  SignedOutDeletion: SignedOutDeletionScreen,
};
export const RESTORE_ROUTES = { Restore: RestoreScreen };
export const DEACTIVATED_ROUTES = {
  Deactivated: DeactivatedScreen,
  DeactivatedDeletion: DataDeletionScreen,
};

const sharedRoutes = { Profile: ProfileScreen, Sync: SyncScreen };

export const accountRoutes = {
  driver: sharedRoutes,
  manager: { ...sharedRoutes, Invite: InviteScreen, VehicleForm: VehicleFormScreen },
};
