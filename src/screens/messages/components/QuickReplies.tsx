import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useAccount } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const REPLY_KEYS = {
  driver: ['gotIt', 'onMyWay', 'arrived', 'runningLate', 'loaded'],
  manager: ['thanks', 'askEta', 'callMe', 'gotIt'],
} as const;

/** A second tap on the same reply within this time is a slip of the finger. */
const DOUBLE_TAP_INTERVAL_MS = 2000;

export function QuickReplies({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const replies = REPLY_KEYS[useAccount().user.role].map(key => t(`messages.quickReplies.${key}`));
  const lastTapRef = useRef({ reply: '', timeMs: 0 });
  const handleTap = (reply: string): void => {
    const lastTap = lastTapRef.current;
    if (reply !== lastTap.reply || Date.now() - lastTap.timeMs > DOUBLE_TAP_INTERVAL_MS) {
      lastTapRef.current = { reply, timeMs: Date.now() };
      onSelect(reply);
    }
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {replies.map(reply => (
        <Touchable key={reply} accessibilityLabel={reply} onPress={() => handleTap(reply)}>
          <View style={[styles.pill, { backgroundColor: tones.info.background }]}>
            <AppText variant="label" tone="info">
              {reply}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  pill: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radii.pill },
});
