import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useUserServices } from '../../hooks/useServices';
import { storeSignature } from '../../services/files/localFiles';
import { lightTheme, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { MediaDialog } from './MediaDialog';

type Props = { title: string; onSigned(fileId: string): void; onClose(): void };

// A signature is printed, so it is dark on white in both themes.
const { text: inkColor, card: paperColor, border: lineColor } = lightTheme.colors;

export function SignatureDialog({ title, onSigned, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useUserServices();
  const { SignaturePad } = services.native;
  const [pngBase64, setPngBase64] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const { run, isRunning } = useAction();
  const confirmDiscard = useConfirmDiscard(pngBase64 !== '');

  const clearPad = (): void => {
    setPngBase64('');
    setClearCount(clearCount + 1);
  };
  const handleClose = async (): Promise<void> => {
    if (await confirmDiscard()) {
      onClose();
    }
  };
  return (
    <MediaDialog title={title} onClose={handleClose}>
      <Column fill justify="center">
        <View style={styles.pad}>
          <SignaturePad
            key={clearCount}
            inkColor={inkColor}
            paperColor={paperColor}
            onChange={setPngBase64}
          />
          <View style={styles.baseline} />
        </View>
        <AppText color="muted" align="center">
          {t('media.signature.hint')}
        </AppText>
      </Column>
      <Row>
        <Button fill variant="secondary" label={t('media.signature.clear')} onPress={clearPad} />
        <Button
          fill
          label={t('media.signature.use')}
          isDisabled={!pngBase64}
          isLoading={isRunning}
          onPress={() => run(async () => onSigned(await storeSignature(services, pngBase64)))}
        />
      </Row>
    </MediaDialog>
  );
}

const styles = StyleSheet.create({
  pad: { height: 220, borderRadius: radii.card, overflow: 'hidden', backgroundColor: paperColor },
  baseline: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: 48,
    height: 2,
    backgroundColor: lineColor,
    pointerEvents: 'none',
  },
});
