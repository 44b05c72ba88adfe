import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { SwitchRow } from '../../../components/ListRow';
import { HOUR_SECONDS, type UnixSeconds } from '../../../domain/time';
import { useRuntime } from '../../../hooks/useServices';
import type { AssignmentValues } from './AssignTaskForm';

const MAX_DUE_OFFSET_SECONDS = 365 * 24 * HOUR_SECONDS;

export function DueTimeFields({ control }: { control: Control<AssignmentValues> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const validate = (dueAt: UnixSeconds, values: AssignmentValues): true | string => {
    const offsetSeconds = dueAt - clock.getNow();
    return (
      !values.hasDueTime ||
      (offsetSeconds > 0 && offsetSeconds <= MAX_DUE_OFFSET_SECONDS) ||
      t('tasks.assign.dueRange')
    );
  };
  const { field: hasDueTime } = useController({ control, name: 'hasDueTime' });
  const { field, fieldState } = useController({ control, name: 'dueAt', rules: { validate } });
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title={t('tasks.assign.hasDueTime')}
          isOn={hasDueTime.value}
          onChange={hasDueTime.onChange}
        />
      </RowGroup>
      {hasDueTime.value && (
        <DateTimeField
          mode="dateTime"
          label={t('tasks.assign.dueAt')}
          value={field.value}
          onChange={field.onChange}
          errorText={fieldState.error?.message}
        />
      )}
    </>
  );
}
