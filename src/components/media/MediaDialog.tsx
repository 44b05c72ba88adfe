import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme } from '../../theme/tokens';
import { ThemeContext } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

type Props = PropsWithChildren<{ title: string; onClose(): void }>;

/** A dark full-screen dialog. A bottom sheet would take the gestures of the camera, the pad and the zoom. */
export function MediaDialog({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: darkTheme.colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={darkTheme}>
        <GestureHandlerRootView style={[styles.dialog, frame]}>
          <Column fill padding="lg" gap="lg">
            <Row justify="space-between">
              <AppText variant="heading" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </Column>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 } });
