import { useSyncExternalStore, type ReactNode } from 'react';
import type { Runtime } from '../../src/services/startRuntime';
import type { Simulator } from '../Simulator';
import { DemoLogins } from './DemoLogins';
import { GpsControls } from './GpsControls';
import { Output } from './Output';
import { PhoneControls } from './PhoneControls';

type Props = { simulator: Simulator; runtime: Runtime; onRestart(): void };

export function Panel({ simulator, runtime, onRestart }: Props): ReactNode {
  useSyncExternalStore(
    listener => simulator.subscribe(listener),
    () => simulator.state,
  );
  return (
    <>
      <h1>Dutyline preview</h1>
      <DemoLogins runtime={runtime} />
      <PhoneControls simulator={simulator} onRestart={onRestart} />
      <GpsControls simulator={simulator} />
      <Output simulator={simulator} />
    </>
  );
}
