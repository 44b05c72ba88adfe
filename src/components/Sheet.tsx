import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { ThemeContext, useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ScreenChromeContext } from './ScreenChrome';

type Props = PropsWithChildren<{
  title: string;
  onClose(): void;
  /** Turns off closing by a swipe or the backdrop, so that `onClose` can ask first. */
  hasUnsavedChanges?: boolean;
}>;

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.card }]} />;
}

function Backdrop(props: BottomSheetBackdropProps & { isPressable: boolean }): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={props.isPressable ? 'close' : 'none'}
    />
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, hasUnsavedChanges = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const chrome = useContext(ScreenChromeContext);
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

  const renderBackdrop = (props: BottomSheetBackdropProps): ReactNode => (
    <Backdrop {...props} isPressable={!hasUnsavedChanges} />
  );
  return (
    <Portal>
      <ThemeContext value={theme}>
        <KeyboardAvoidingView
          behavior="padding"
          style={styles.fill}
          role="dialog"
          aria-modal
          aria-label={title}
        >
          <View style={styles.fill}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              topInset={insets.top + spacing.xl}
              enablePanDownToClose={!hasUnsavedChanges}
              onClose={onClose}
              backdropComponent={renderBackdrop}
              backgroundComponent={Background}
              handleComponent={null}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Column style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                  <View style={[styles.handle, { backgroundColor: theme.colors.border }]} />
                  <Row justify="space-between">
                    <AppText
                      variant="heading"
                      role="heading"
                      maxFontSizeMultiplier={1.3}
                      style={styles.title}
                    >
                      {title}
                    </AppText>
                    <IconButton
                      icon="close"
                      variant="plain"
                      accessibilityLabel={t('common.close')}
                      onPress={onClose}
                    />
                  </Row>
                  <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>
                </Column>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </ThemeContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginBottom: -spacing.sm,
    borderRadius: radii.pill,
  },
  title: { fontSize: 20, lineHeight: 26 },
});
