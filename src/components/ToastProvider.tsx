import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/ThemeContext';
import { MINIMUM_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const VISIBLE_MS = { success: 3000, danger: 6000 };

/** Below the header, so that Back and SOS stay in view. */
const TOP_OFFSET = MINIMUM_TARGET_SIZE + 2 * spacing.md;

type Toast = { message: string; tone: keyof typeof VISIBLE_MS };

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast needs a ToastProvider');
});

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), VISIBLE_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top + TOP_OFFSET }]}>
          <Row
            role="status"
            gap="sm"
            style={[
              styles.pill,
              {
                backgroundColor: tones[toast.tone].background,
                borderColor: tones[toast.tone].foreground,
              },
            ]}
          >
            <Icon
              name={toast.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
              tone={toast.tone}
            />
            <AppText variant="strong" tone={toast.tone}>
              {toast.message}
            </AppText>
          </Row>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
});
