import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FleetDocument } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import { formatFileSize } from '../../../domain/files';
import { joinDetails } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useUserServices } from '../../../hooks/useServices';
import { openDocument } from '../../../services/files/documents';
import type { Tone } from '../../../theme/tokens';

type Status = { label: string; icon: IconName; tone: Tone };
type Props = PropsWithChildren<{ document: FleetDocument; status: Status }>;

/** Opens its document when pressed. `children` are controls at its end. */
export function DocumentRow({ document, status, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useUserServices();
  const { run, isRunning } = useAction();
  const isPdf = document.mimeType === 'application/pdf';
  const details = joinDetails(
    t(isPdf ? 'documents.kinds.pdf' : 'documents.kinds.image'),
    formatFileSize(document.sizeBytes),
    format.dateWithYear(document.createdAt),
  );
  const { label, icon, tone }: Status = isRunning
    ? { label: t('documents.downloading'), icon: 'hourglass-outline', tone: 'info' }
    : status;
  return (
    <Row gap="none">
      <Touchable
        accessibilityLabel={`${document.title}, ${label}`}
        accessibilityHint={details}
        aria-busy={isRunning}
        onPress={() => run(() => openDocument(services, document))}
        style={styles.target}
      >
        <Row padding="md">
          <TintedIcon
            icon={isPdf ? 'document-text-outline' : 'image-outline'}
            tone={isPdf ? 'info' : 'violet'}
          />
          <Column gap="none" fill>
            <AppText variant="strong">{document.title}</AppText>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
            <Row gap="xs">
              <Icon name={icon} size={14} tone={tone} />
              <AppText variant="small" tone={tone}>
                {label}
              </AppText>
            </Row>
          </Column>
          {!children && <Icon name="chevron-forward" size={18} color="muted" />}
        </Row>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ target: { flex: 1 } });
