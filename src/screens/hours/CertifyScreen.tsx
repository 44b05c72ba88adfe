import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DayFieldsCard } from '../../components/duty/DayFieldsCard';
import { DayGrid } from '../../components/duty/DayGrid';
import { FormScreen } from '../../components/form/FormScreen';
import { StackHeader } from '../../components/Headers';
import { SignatureField } from '../../components/media/SignatureField';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useToast } from '../../components/ToastProvider';
import { findCertifyObstacle } from '../../domain/logbook/certification';
import { getLogDate, type LogDate } from '../../domain/logDay';
import { useDayLog } from '../../hooks/useDayLog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useHours } from '../../hooks/useHours';
import { useAccount, useUserServices } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { certifyDay } from '../../services/logbookActions';

export function CertifyScreen({ route }: StaticScreenProps<{ date: LogDate }>): ReactNode {
  const { date } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const showToast = useToast();
  const services = useUserServices();
  const { timezone } = useAccount().fleet;
  const { now, status, violations } = useHours();
  const day = useDayLog(date);
  const form = useForm({ defaultValues: { signatureFileId: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'signatureFileId',
    rules: { required: true },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ signatureFileId }) => {
    await certifyDay(services, date, signatureFileId);
    services.native.playHaptic('success');
    showToast({
      tone: 'success',
      message: t('logbook.certify.done', { date: format.logDate(date) }),
    });
    leaveScreen();
  });

  const headerText = { title: t('logbook.certify.title'), subtitle: format.logDate(date) };
  const obstacle = findCertifyObstacle(day.signing, date === getLogDate(now, timezone), status);
  // The form stays while the screen closes after signing.
  if (obstacle && !(obstacle === 'signed' && form.formState.isDirty)) {
    return (
      <Screen header={<StackHeader {...headerText} />}>
        <EmptyState
          icon={obstacle === 'signed' ? 'checkmark-circle-outline' : 'time-outline'}
          tone={obstacle === 'signed' ? 'success' : 'info'}
          title={t(`logbook.certify.obstacles.${obstacle}`)}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen {...headerText} submitLabel={t('logbook.certify.action')} submission={submission}>
      <Card padding="md" gap="sm">
        <DayGrid day={day} violations={violations} />
      </Card>
      <Card>
        <AppText variant="strong">{t('logbook.certify.statement')}</AppText>
        <SignatureField
          label={t('logbook.certify.signature')}
          fileId={field.value || undefined}
          onChange={fileId => field.onChange(fileId ?? '')}
          errorText={fieldState.invalid ? t('logbook.certify.signatureRequired') : undefined}
        />
      </Card>
      <DayFieldsCard day={day} onEdit={() => navigation.navigate('LogDayFields', { date })} />
    </FormScreen>
  );
}
