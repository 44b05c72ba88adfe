import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateSavedStopMutation, type StopRequest } from '../../../../api/generated/endpoints';
import { fieldRules } from '../../../../api/generated/fieldRules';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/form/FormTextField';
import { SwitchRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { ErrorBanner } from '../../../../components/States';
import { describeLocation } from '../../../../domain/geo/describeLocation';
import { formatCoordinates, parseCoordinates } from '../../../../domain/geo/parseCoordinates';
import type { Position } from '../../../../domain/geo/position';
import { joinDetails } from '../../../../domain/text';
import { useConfirmDiscard } from '../../../../hooks/useDiscardGuard';
import { useSubmit } from '../../../../hooks/useSubmit';

const rules = fieldRules.StopRequest;
const DEFAULT_DWELL_MINUTES = 30;

type Values = { location: string; name: string; dwellMinutes: string; shouldSave: boolean };

type Props = {
  /** The stop to edit. */
  stop?: StopRequest;
  /** The map tap that a new stop starts from. */
  position?: Position;
  onSave(stop: StopRequest): void;
  onRemove?(): void;
  onClose(): void;
};

function buildDefaultValues(stop?: StopRequest, position: Position | undefined = stop): Values {
  return {
    location: position ? formatCoordinates(position) : '',
    name: stop?.name ?? (position && describeLocation(position)) ?? '',
    dwellMinutes: String(stop?.dwellMinutes ?? DEFAULT_DWELL_MINUTES),
    shouldSave: false,
  };
}

function isValidDwell(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) <= rules.dwellMinutes.maximum;
}

export function StopFormSheet({ stop, position, onSave, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [createSavedStop] = useCreateSavedStopMutation();
  const [defaultValues] = useState(() => buildDefaultValues(stop, position));
  const form = useForm<Values>({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const { field: shouldSave } = useController({ control, name: 'shouldSave' });
  const confirmDiscard = useConfirmDiscard(isDirty);
  const parsedPosition = parseCoordinates(form.watch('location'));

  const submission = useSubmit(form, async values => {
    if (!parsedPosition) {
      return;
    }
    const request = {
      ...parsedPosition,
      name: values.name.trim(),
      dwellMinutes: Number(values.dwellMinutes),
    };
    if (values.shouldSave) {
      await createSavedStop(request).unwrap();
    }
    onSave(request);
  });
  const handleClose = async (): Promise<void> => {
    if (await confirmDiscard()) {
      onClose();
    }
  };
  return (
    <Sheet
      title={t(stop ? 'routes.stopForm.editTitle' : 'routes.stopForm.addTitle')}
      hasUnsavedChanges={isDirty}
      onClose={handleClose}
    >
      <FormTextField
        control={control}
        name="location"
        icon="location-outline"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('routes.stopForm.location')}
        hint={
          parsedPosition
            ? joinDetails(formatCoordinates(parsedPosition), describeLocation(parsedPosition))
            : t('routes.stopForm.locationHint')
        }
        validate={text => (parseCoordinates(text) ? undefined : t('routes.stopForm.unreadable'))}
      />
      <FormTextField
        control={control}
        name="name"
        rule={rules.name}
        autoCapitalize="words"
        label={t('routes.stopForm.name')}
      />
      <FormTextField
        control={control}
        name="dwellMinutes"
        kind="integer"
        label={t('routes.stopForm.dwell')}
        validate={text =>
          isValidDwell(text)
            ? undefined
            : t('routes.stopForm.dwellInvalid', { maximum: rules.dwellMinutes.maximum })
        }
      />
      <SwitchRow
        icon="bookmark-outline"
        tone="cyan"
        title={t('routes.stopForm.save')}
        isOn={shouldSave.value}
        onChange={shouldSave.onChange}
      />
      <ErrorBanner error={submission.error} />
      <Button
        label={t(stop ? 'common.save' : 'routes.stopForm.add')}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
      {onRemove && (
        <Button
          variant="secondary"
          icon="trash-outline"
          label={t('routes.stopForm.remove')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
