import { useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { ThemeContext } from '../../theme/ThemeContext';
import { darkTheme, MINIMUM_TARGET_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ScreenChromeContext } from '../ScreenChrome';

type Props = PropsWithChildren<{ title: string; onClose(): void }>;

/**
 * A dark full-screen dialog. A bottom sheet would take the gestures of the camera, the pad and the
 * zoom, and a native `Modal` would hide the SOS sheet, toasts and tracking's questions.
 */
export function MediaDialog({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { headerAction } = useContext(ScreenChromeContext);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

  const safeArea = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.lg,
  };
  return (
    <Portal>
      <StatusBar barStyle="light-content" />
      <ThemeContext value={darkTheme}>
        <Column
          fill
          gap="lg"
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.dialog, safeArea]}
        >
          <Row gap="sm">
            <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            <Column fill>
              <AppText
                variant="heading"
                role="heading"
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            </Column>
            <Column style={styles.action}>{headerAction}</Column>
          </Row>
          {children}
        </Column>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { paddingHorizontal: spacing.lg, backgroundColor: darkTheme.colors.background },
  action: { minWidth: MINIMUM_TARGET_SIZE },
});
