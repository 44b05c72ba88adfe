import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DocumentsSection } from './documents/DocumentsSection';
import { RoutesSection } from './routes/RoutesSection';
import { TasksSection } from './tasks/TasksSection';
import { TrainingSection } from './training/TrainingSection';

const SECTIONS = {
  tasks: TasksSection,
  routes: RoutesSection,
  training: TrainingSection,
  documents: DocumentsSection,
};

type SectionName = keyof typeof SECTIONS;

export function AssignTab(): ReactNode {
  const { t } = useTranslation();
  const [sectionName, setSectionName] = useState<SectionName>('tasks');
  const Section = SECTIONS[sectionName];
  const segments = (Object.keys(SECTIONS) as SectionName[]).map(value => ({
    value,
    label: t(`console.assignSections.${value}`),
  }));
  return (
    <>
      <SegmentedControl<SectionName>
        segments={segments}
        selectedValue={sectionName}
        onSelect={setSectionName}
      />
      <Section />
    </>
  );
}
