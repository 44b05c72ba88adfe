import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DashedButton } from './DashedButton';
import { MediaField } from './MediaField';
import { Removable } from './Removable';
import { SignatureDialog } from './SignatureDialog';
import { StoredImage } from './StoredImage';

type Props = {
  label: string;
  fileId?: string;
  onChange(fileId: string | undefined): void;
  errorText?: string;
  /** Set it when a heading above already shows `label`. */
  isLabelHidden?: boolean;
};

/** Stores a drawn signature on the phone. Call `queueUploads` once the record is queued. */
export function SignatureField({ label, fileId, onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const handleSigned = (signatureId: string): void => {
    setIsPadOpen(false);
    onChange(signatureId);
  };
  return (
    <MediaField label={label} {...fieldProps}>
      {fileId ? (
        <Removable removeLabel={t('media.signature.remove')} onRemove={() => onChange(undefined)}>
          <StoredImage fileId={fileId} accessibilityLabel={label} size="signature" />
        </Removable>
      ) : (
        <DashedButton
          icon="create-outline"
          label={t('media.signature.sign')}
          size="regular"
          hasError={Boolean(fieldProps.errorText)}
          onPress={() => setIsPadOpen(true)}
        />
      )}
      {isPadOpen && (
        <SignatureDialog
          title={label}
          onSigned={handleSigned}
          onClose={() => setIsPadOpen(false)}
        />
      )}
    </MediaField>
  );
}
