import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserServices } from '../../hooks/useServices';
import { describeError } from '../../i18n/describeError';
import type { FileKind } from '../../native/types/media';
import { uploadPickedFile } from '../../services/files/uploadPickedFile';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../Progress';
import { TintedIcon } from '../TintedIcon';
import { DashedButton } from './DashedButton';
import { MediaField } from './MediaField';
import { StoredImage } from './StoredImage';

export type UploadedFile = { fileId: string; mimeType: string; name: string };

type Props = {
  label: string;
  accept: FileKind[];
  file?: UploadedFile;
  onChange(file: UploadedFile | undefined): void;
  errorText?: string;
  /** Lets a form hold its Save button while an upload is in progress. */
  onUploadingChange?(isUploading: boolean): void;
};

function FilePreview({ file }: { file: UploadedFile }): ReactNode {
  return file.mimeType.startsWith('image/') ? (
    <StoredImage fileId={file.fileId} accessibilityLabel={file.name} size="thumbnail" />
  ) : (
    <TintedIcon
      icon={file.mimeType.startsWith('video/') ? 'videocam' : 'document-text'}
      tone="info"
    />
  );
}

/** Picks a file and uploads it at once. */
export function UploadField(props: Props): ReactNode {
  const { label, accept, file, errorText } = props;
  const { t } = useTranslation();
  const services = useUserServices();
  const [upload, setUpload] = useState<{ name: string; fraction: number }>();
  const [error, setError] = useState<unknown>();
  const abortControllerRef = useRef<AbortController>(undefined);
  // An upload can take minutes, during which the form passes new callbacks.
  const latestPropsRef = useRef(props);
  useEffect(() => {
    latestPropsRef.current = props;
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const pickAndUpload = async (): Promise<void> => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setError(undefined);
    try {
      const picked = await services.native.pickFile(accept);
      if (picked) {
        const { name } = picked;
        const onProgress = (fraction: number): void =>
          setUpload(current => current && { name, fraction });
        setUpload({ name, fraction: 0 });
        latestPropsRef.current.onUploadingChange?.(true);
        const { id, mimeType } = await uploadPickedFile(services, picked, {
          kinds: accept,
          signal,
          onProgress,
        });
        latestPropsRef.current.onChange({ fileId: id, mimeType, name });
      }
    } catch (failure) {
      setError(signal.aborted ? undefined : failure);
    }
    setUpload(undefined);
    latestPropsRef.current.onUploadingChange?.(false);
  };

  const formErrorText = errorText && upload ? t('media.upload.wait') : errorText;
  return (
    <MediaField label={label} errorText={error ? describeError(t, error) : formErrorText}>
      {upload && (
        <Row>
          <TintedIcon icon="cloud-upload-outline" tone="info" />
          <Column gap="xs" fill>
            <AppText variant="label" numberOfLines={1}>
              {t('media.upload.progress', { name: upload.name })}
            </AppText>
            <ProgressBar fraction={upload.fraction} />
          </Column>
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('media.upload.cancel')}
            onPress={() => abortControllerRef.current?.abort()}
          />
        </Row>
      )}
      {file && !upload && (
        <Row>
          <FilePreview file={file} />
          <Column fill>
            <AppText variant="strong" numberOfLines={2}>
              {file.name}
            </AppText>
          </Column>
          <IconButton
            icon="trash-outline"
            variant="plain"
            accessibilityLabel={t('media.upload.remove')}
            onPress={() => props.onChange(undefined)}
          />
        </Row>
      )}
      {!file && !upload && (
        <DashedButton
          icon="cloud-upload-outline"
          label={t('media.upload.choose')}
          hint={accept.map(kind => t(`media.upload.limits.${kind}`)).join('\n')}
          size="regular"
          hasError={Boolean(error ?? errorText)}
          onPress={pickAndUpload}
        />
      )}
    </MediaField>
  );
}
