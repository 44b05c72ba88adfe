import { useState, type ReactNode } from 'react';
import { toApiError } from '../../src/api/apiError';
import type { Runtime } from '../../src/services/startRuntime';
import { useDevelopmentList } from './useDevelopmentList';

type Login = { name: string; role: string; email: string; password: string };

export function DemoLogins({ runtime }: { runtime: Runtime }): ReactNode {
  const logins = useDevelopmentList<Login>('logins');
  const [failure, setFailure] = useState<string>();
  const signIn = async ({ email, password }: Login): Promise<void> => {
    try {
      await runtime.session.start(
        (await runtime.http.post('/auth/login', { email, password })).data,
      );
      setFailure(undefined);
    } catch (error) {
      setFailure(toApiError(error).message);
    }
  };
  return (
    <section>
      <h2>Demo logins</h2>
      {!logins && <p>Waiting for the server. Its first build takes a minute or two.</p>}
      {logins?.map(login => (
        <button
          key={login.email}
          title={`${login.email} / ${login.password}`}
          onClick={() => signIn(login)}
        >
          {login.name} ({login.role})
        </button>
      ))}
      {failure && <p role="alert">{failure}</p>}
    </section>
  );
}
