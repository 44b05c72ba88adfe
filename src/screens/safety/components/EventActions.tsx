import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SafetyEvent } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { ErrorBanner } from '../../../components/States';
import { useAction } from '../../../hooks/useAction';
import { useConfirmDiscard } from '../../../hooks/useDiscardGuard';
import { useUserServices } from '../../../hooks/useServices';
import { useSubmit } from '../../../hooks/useSubmit';

function CommentSheet({ event, onClose }: { event: SafetyEvent; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const form = useForm({ defaultValues: { text: event.driverComment ?? '' } });
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const submission = useSubmit(form, async ({ text }) => {
    await outbox.enqueue('safetyComment', { eventId: event.id, text: text.trim() });
    onClose();
  });
  const handleClose = async (): Promise<void> => {
    if (await confirmDiscard()) {
      onClose();
    }
  };
  return (
    <Sheet
      title={t('safety.comment.title')}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={handleClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        rule={fieldRules.SafetyComment.text}
        kind="multiline"
        label={t('safety.comment.label')}
        hint={t('safety.comment.hint')}
      />
      <ErrorBanner error={submission.error} />
      <Button
        label={t('safety.comment.submit')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </Sheet>
  );
}

/** The driver's two responses to an event. Both work offline. */
export function EventActions({ event }: { event: SafetyEvent }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserServices();
  const action = useAction();
  const [isCommenting, setIsCommenting] = useState(false);
  const acknowledgeEvent = (): Promise<boolean> =>
    action.run(
      () => outbox.enqueue('safetyAcknowledgement', { eventId: event.id }),
      t('safety.event.acknowledgedToast'),
    );
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        variant="secondary"
        label={t(event.driverComment ? 'safety.comment.edit' : 'safety.comment.add')}
        onPress={() => setIsCommenting(true)}
      />
      {event.acknowledgedAt ? (
        <Row gap="xs" justify="center" fill>
          <Icon name="checkmark-circle" size={18} color="success" />
          <AppText variant="label" color="success" maxFontSizeMultiplier={1.3}>
            {t('safety.event.acknowledged')}
          </AppText>
        </Row>
      ) : (
        <Button
          fill
          label={t('safety.event.acknowledge')}
          isLoading={action.isRunning}
          onPress={acknowledgeEvent}
        />
      )}
      {isCommenting && <CommentSheet event={event} onClose={() => setIsCommenting(false)} />}
    </Row>
  );
}
