import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { DeletionRequest } from '../../api/generated/endpoints';
import { useRuntime } from '../../hooks/useServices';
import { deleteAccountWithCredentials } from '../../services/deleteAccount';
import { DeletionForm } from '../settings/components/DeletionForm';

/** Deletion for a deactivated user, whom Sign-in refuses. */
export function SignedOutDeletionScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactNode {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { email } = route.params;
  const requestDeletion = async ({ password }: DeletionRequest): Promise<void> => {
    await deleteAccountWithCredentials(runtime, { email, password });
    navigation.reset({ routes: [{ name: 'SignIn' }] });
  };
  return <DeletionForm email={email} showsDefects onDelete={requestDeletion} />;
}
