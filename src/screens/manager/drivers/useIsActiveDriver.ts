import { useListUsersQuery } from '../../../api/generated/endpoints';

/** Reports whether the user can be given a route, an event, coaching or kudos. A former driver cannot. */
export function useIsActiveDriver(userId: string | undefined): boolean {
  const user = useListUsersQuery().data?.find(({ id }) => id === userId);
  return user !== undefined && user.active && user.role === 'driver';
}
