import type { ReactNode } from 'react';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { deleteAccount } from '../../services/deleteAccount';
import { DeletionForm } from './components/DeletionForm';

export function DataDeletionScreen(): ReactNode {
  const services = useUserServices();
  const { user } = useAccount();
  return (
    <DeletionForm
      email={user.email}
      showsDefects={user.role === 'driver'}
      onDelete={request => deleteAccount(services, request)}
    />
  );
}
