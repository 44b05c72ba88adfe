import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SpecialCategory } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { changeDutyStatus } from '../../services/dutyStatus';
import { SPECIAL_CATEGORIES } from './specialCategories';

export type SpecialCategoryParams = { category: SpecialCategory };

export function SpecialCategoryScreen({
  route,
}: StaticScreenProps<SpecialCategoryParams>): ReactNode {
  const { category } = route.params;
  const { status, icon } = SPECIAL_CATEGORIES[category];
  const { t } = useTranslation();
  const services = useUserServices();
  const form = useForm({ defaultValues: { note: '' } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ note }) => {
    await changeDutyStatus(services, { status, specialCategory: category, note: note.trim() });
    leaveScreen();
  });
  return (
    <FormScreen
      title={t(`logbook.categories.${category}.name`)}
      submitLabel={t('logbook.categories.start')}
      submission={submission}
    >
      <Banner
        tone="info"
        icon={icon}
        title={t('logbook.categories.countsAs', { status: t(`common.statuses.${status}`) })}
        message={t(`logbook.categories.${category}.explanation`)}
      />
      <FormTextField
        control={form.control}
        name="note"
        rule={{ ...fieldRules.DutyEvent.note, required: true }}
        kind="multiline"
        label={t('logbook.note.note')}
        hint={t(`logbook.categories.${category}.example`)}
      />
    </FormScreen>
  );
}
