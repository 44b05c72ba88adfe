import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { SignedInContext, useRuntime } from '../hooks/useServices';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import { StorageErrorScreen } from '../screens/startup/StorageErrorScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsOfficerLocked } from '../store/officerLockSelectors';
import { DriverNavigator } from './DriverNavigator';
import { ManagerNavigator } from './ManagerNavigator';
import { AUTH_ROUTES, DEACTIVATED_ROUTES, RESTORE_ROUTES } from './routes/accountRoutes';
import { EXPIRED_SESSION_ROUTES, OFFICER_LOCK_ROUTES } from './routes/logbookRoutes';
import { RouteStack } from './RouteStack';
import { useDisplayKeptOn } from './useDisplayKeptOn';

/** Sheets render in the inner portal host, where their content can ask for a confirmation. */
function SheetHost({ children }: PropsWithChildren): ReactNode {
  return (
    <Portal.Host>
      <ConfirmProvider>
        <Portal.Host>{children}</Portal.Host>
      </ConfirmProvider>
    </Portal.Host>
  );
}

function SignedInNavigator(): ReactNode {
  const status = useAppSelector(state => state.session.account?.status);
  const role = useAppSelector(state => state.session.account?.user.role);
  const isRestoring = useAppSelector(state => state.records.loadStatus === 'restoring');
  const isOfficerLocked = useAppSelector(selectIsOfficerLocked);
  useDisplayKeptOn();
  if (isOfficerLocked) {
    return <RouteStack key="locked" routes={OFFICER_LOCK_ROUTES} />;
  }
  if (status === 'expired') {
    return <RouteStack key="expired" routes={EXPIRED_SESSION_ROUTES} />;
  }
  if (status === 'deactivated') {
    return <RouteStack key="deactivated" routes={DEACTIVATED_ROUTES} />;
  }
  if (role === 'manager') {
    return <ManagerNavigator />;
  }
  return isRestoring ? <RouteStack key="restoring" routes={RESTORE_ROUTES} /> : <DriverNavigator />;
}

export function RootNavigator(): ReactNode {
  const { session, userScope } = useRuntime();
  const { loadStatus, account } = useAppSelector(state => state.session);
  const recordsStatus = useAppSelector(state => state.records.loadStatus);
  const { services } = userScope;
  const signedIn = useMemo(() => account && services && { account, services }, [account, services]);

  if (loadStatus === 'failed' || recordsStatus === 'failed') {
    return <StorageErrorScreen onRetry={() => (account ? userScope.open() : session.load())} />;
  }
  if (loadStatus === 'loading' || (account && (!signedIn || recordsStatus === 'loading'))) {
    return <LaunchScreen />;
  }
  return (
    <SignedInContext value={signedIn} key={account?.user.id}>
      <SheetHost>
        {signedIn ? <SignedInNavigator /> : <RouteStack routes={AUTH_ROUTES} />}
      </SheetHost>
    </SignedInContext>
  );
}
