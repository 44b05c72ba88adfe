import { useForm } from 'react-hook-form';
import { useListUsersQuery } from '../../../api/generated/endpoints';
import {
  findAuditProblem,
  type AuditProblem,
  type AuditSelection,
} from '../../../domain/auditExport';
import { addDays, getLogDate } from '../../../domain/logDay';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useUserServices } from '../../../hooks/useServices';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import { shareAuditExport } from '../../../services/auditExport';

const DEFAULT_DAY_COUNT = 30;

type AuditExport = {
  selection: AuditSelection;
  updateSelection(changes: Partial<AuditSelection>): void;
  /** Set after the first attempt to submit. */
  problem?: AuditProblem;
  submission: Submission;
};

export function useAuditExport(initialDriverIds: string[]): AuditExport {
  const services = useUserServices();
  const today = getLogDate(useNow(60), useAccount().fleet.timezone);
  const users = useListUsersQuery().data ?? [];
  const form = useForm<AuditSelection>({
    defaultValues: {
      content: 'logs',
      driverIds: initialDriverIds,
      from: addDays(today, 1 - DEFAULT_DAY_COUNT),
      to: today,
    },
  });
  const selection = form.watch();
  const problem = findAuditProblem(
    selection,
    users.filter(user => user.role === 'driver').length,
    today,
  );
  const submission = useSubmit(form, async () => {
    if (!problem) {
      await shareAuditExport(services, selection, users);
    }
  });
  return {
    selection,
    updateSelection: changes => form.reset({ ...selection, ...changes }, { keepIsSubmitted: true }),
    problem: form.formState.isSubmitted ? problem : undefined,
    submission,
  };
}
