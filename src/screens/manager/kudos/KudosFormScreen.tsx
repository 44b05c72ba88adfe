import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useSendKudosMutation } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { RowGroup } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import { FormDriverField } from '../safety/FormDriverField';

const SUGGESTION_NAMES = ['weather', 'onTime', 'inspection', 'teamwork'] as const;

export type KudosFormParams = { driverId?: string };

export function KudosFormScreen({ route }: StaticScreenProps<KudosFormParams>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [sendKudos] = useSendKudosMutation();
  // One ID for every attempt, so that a retry after a timeout cannot award the points twice.
  const [id] = useState(() => createUuid());
  const form = useForm({ defaultValues: { driverId: route.params.driverId ?? '', text: '' } });
  const rule = fieldRules.KudosRequest.text;
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async values => {
    const kudos = await sendKudos({ id, ...values }).unwrap();
    showToast({
      tone: 'success',
      message: t('rewards.kudos.sentToast', { name: kudos.driverName }),
    });
    leaveScreen();
  });
  const text = form.watch('text');
  return (
    <FormScreen
      title={t('rewards.kudos.send')}
      submitLabel={t('rewards.kudos.submit')}
      submission={submission}
    >
      <FormDriverField control={form.control} name="driverId" />
      <FormTextField
        control={form.control}
        name="text"
        rule={rule}
        kind="multiline"
        label={t('rewards.kudos.message')}
        hint={t('rewards.kudos.length', { length: [...text].length, maxLength: rule.maxLength })}
      />
      {text === '' && (
        <>
          <SectionTitle>{t('rewards.kudos.ideas')}</SectionTitle>
          <RowGroup>
            {SUGGESTION_NAMES.map(name => t(`rewards.kudos.suggestions.${name}`)).map(
              suggestion => (
                <ListRow
                  key={suggestion}
                  title={suggestion}
                  trailing={<Icon name="add-circle-outline" color="accent" />}
                  onPress={() =>
                    form.setValue('text', suggestion, { shouldDirty: true, shouldValidate: true })
                  }
                />
              ),
            )}
          </RowGroup>
        </>
      )}
    </FormScreen>
  );
}
