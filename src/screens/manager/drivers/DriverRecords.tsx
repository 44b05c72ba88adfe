import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { LogDate } from '../../../domain/logDay';
import { DriverInspectionsSection } from './DriverInspectionsSection';
import { DriverLogSection } from './DriverLogSection';
import { DriverRoutesSection } from './DriverRoutesSection';
import { DriverSafetySection } from './DriverSafetySection';
import { DriverTasksSection } from './DriverTasksSection';
import { DriverTrainingSection } from './DriverTrainingSection';

const SECTION_NAMES = ['logs', 'inspections', 'safety', 'work'] as const;

type DriverSectionName = (typeof SECTION_NAMES)[number];

type Props = { driverId: string; initialDate?: LogDate };

export function DriverRecords({ driverId, initialDate }: Props): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<DriverSectionName>('logs');
  return (
    <>
      <SegmentedControl<DriverSectionName>
        segments={SECTION_NAMES.map(value => ({ value, label: t(`drivers.sections.${value}`) }))}
        selectedValue={section}
        onSelect={setSection}
      />
      {section === 'logs' && <DriverLogSection driverId={driverId} initialDate={initialDate} />}
      {section === 'inspections' && <DriverInspectionsSection driverId={driverId} />}
      {section === 'safety' && <DriverSafetySection driverId={driverId} />}
      {section === 'work' && (
        <>
          <DriverTasksSection driverId={driverId} />
          <DriverRoutesSection driverId={driverId} />
          <DriverTrainingSection driverId={driverId} />
        </>
      )}
    </>
  );
}
