import type { ReactNode } from 'react';
import type { Simulator } from '../Simulator';

const FIELDS = [
  { key: 'speedKmh', label: 'Speed (km/h)', step: 10 },
  { key: 'lat', label: 'Latitude', step: 0.01 },
  { key: 'lon', label: 'Longitude', step: 0.01 },
] as const;

export function GpsControls({ simulator }: { simulator: Simulator }): ReactNode {
  const { gps } = simulator.state;
  return (
    <section>
      <h2>GPS</h2>
      <label>
        Signal
        <input
          type="checkbox"
          checked={gps.hasSignal}
          onChange={() => simulator.setGps({ hasSignal: !gps.hasSignal })}
        />
      </label>
      {FIELDS.map(({ key, label, step }) => (
        <label key={key}>
          {label}
          <input
            type="number"
            step={step}
            value={Number(gps[key].toFixed(5))}
            onChange={event => simulator.setGps({ [key]: Number(event.target.value) })}
          />
        </label>
      ))}
    </section>
  );
}
