import type { ReactNode } from 'react';
import type { PermissionName, PermissionStatus } from '../../src/native/types/device';
import type { Simulator } from '../Simulator';

const STATUSES: PermissionStatus[] = ['granted', 'requestable', 'blocked'];

export function PhoneControls({
  simulator,
  onRestart,
}: {
  simulator: Simulator;
  onRestart(): void;
}): ReactNode {
  const { isOnline, permissions } = simulator.state;
  return (
    <section>
      <h2>Network and permissions</h2>
      <label>
        Network
        <input
          type="checkbox"
          checked={isOnline}
          onChange={() => simulator.update({ isOnline: !isOnline })}
        />
      </label>
      {(Object.keys(permissions) as PermissionName[]).map(name => (
        <label key={name}>
          {name}
          <select
            value={permissions[name]}
            onChange={event =>
              simulator.setPermission(name, event.target.value as PermissionStatus)
            }
          >
            {STATUSES.map(status => (
              <option key={status}>{status}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={onRestart}>Restart the app</button>
    </section>
  );
}
