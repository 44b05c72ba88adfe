import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ChoiceList } from '../../../components/ChoiceList';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { DriverPickerField } from '../../../components/form/DriverPickerField';
import { Field } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { Column, Row } from '../../../components/Layout';
import type { AuditContent, AuditProblem } from '../../../domain/auditExport';
import { getInstantAt, getLogDate } from '../../../domain/logDay';
import { useAccount } from '../../../hooks/useServices';
import { useAuditExport } from './useAuditExport';

export type AuditExportParams = { driverId?: string } | undefined;

const CONTENTS = [
  { value: 'logs', icon: 'document-text-outline', tone: 'info' },
  { value: 'dutyEvents', icon: 'time-outline', tone: 'violet' },
  { value: 'violations', icon: 'warning-outline', tone: 'warning' },
  { value: 'dvirs', icon: 'construct-outline', tone: 'success' },
] as const;

export function AuditExportScreen({ route }: StaticScreenProps<AuditExportParams>): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useAccount().fleet;
  const driverId = route.params?.driverId;
  const { selection, updateSelection, problem, submission } = useAuditExport(
    driverId ? [driverId] : [],
  );
  const describeProblem = (field: AuditProblem['field']): string | undefined =>
    problem?.field === field
      ? t(`audit.problems.${problem.code}`, { limit: problem.limit })
      : undefined;
  const rangeProblem = describeProblem('to');
  return (
    <FormScreen title={t('audit.title')} submitLabel={t('audit.submit')} submission={submission}>
      <DriverPickerField
        isMultiple
        includesFormerDrivers
        label={t('audit.drivers')}
        hint={t('audit.driversHint')}
        errorText={describeProblem('driverIds')}
        driverIds={selection.driverIds}
        onChange={driverIds => updateSelection({ driverIds })}
      />
      <Row gap="sm" align="flex-start">
        {(['from', 'to'] as const).map(field => (
          <Column key={field} fill>
            <DateTimeField
              mode="date"
              label={t(`audit.${field}`)}
              value={getInstantAt(selection[field], '12:00', timezone)}
              onChange={instant => updateSelection({ [field]: getLogDate(instant, timezone) })}
            />
          </Column>
        ))}
      </Row>
      {rangeProblem && <Banner tone="danger" icon="alert-circle-outline" title={rangeProblem} />}
      <Field label={t('audit.content')}>
        <Card padding="none">
          <ChoiceList<AuditContent>
            choices={CONTENTS.map(content => ({
              ...content,
              label: t(`audit.contents.${content.value}.label`),
              description: t(`audit.contents.${content.value}.description`),
            }))}
            selectedValue={selection.content}
            onSelect={content => updateSelection({ content })}
          />
        </Card>
      </Field>
    </FormScreen>
  );
}
