import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import type { MessagePayload } from '../../../api/generated/endpoints';
import { fieldRules } from '../../../api/generated/fieldRules';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { useAction } from '../../../hooks/useAction';
import { useUserServices } from '../../../hooks/useServices';
import { useStoredDraft } from '../../../hooks/useStoredDraft';
import { queueUploads } from '../../../services/files/fileActions';
import type { LocalValueKey } from '../../../services/LocalValues';
import { useTheme } from '../../../theme/ThemeContext';
import { fonts, MINIMUM_TARGET_SIZE, spacing, typography } from '../../../theme/tokens';
import { AttachmentSheet } from './AttachmentSheet';
import { QuickReplies } from './QuickReplies';

export type MessageContent = Omit<MessagePayload, 'driverId'>;

/** Writes to one conversation. The draft is stored, so it survives leaving the screen and a restart. */
export function Composer({ driverId }: { driverId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const services = useUserServices();
  const { run } = useAction();
  const draftKey: LocalValueKey<string> = { name: `messageDraft.${driverId}` };
  const [draft, saveDraft] = useStoredDraft(
    draftKey,
    () => services.localValues.get(draftKey) ?? '',
  );
  const [isAttaching, setIsAttaching] = useState(false);
  const text = draft.trim();

  const sendMessage = (content: MessageContent): Promise<boolean> =>
    run(async () => {
      await services.outbox.enqueue('message', { driverId, ...content });
      await queueUploads(services, content.photoId ? [content.photoId] : []);
      services.native.playHaptic('selection');
    });
  const sendDraft = async (): Promise<void> => {
    if (await sendMessage({ text })) {
      saveDraft('');
    }
  };

  return (
    <Column gap="xs">
      {!text && <QuickReplies onSelect={reply => sendMessage({ text: reply })} />}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="attach"
          variant="plain"
          accessibilityLabel={t('messages.attach')}
          onPress={() => setIsAttaching(true)}
        />
        <TextInput
          multiline
          accessibilityLabel={t('messages.input')}
          placeholder={t('messages.input')}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.3}
          maxLength={fieldRules.MessagePayload.text.maxLength}
          value={draft}
          onChangeText={saveDraft}
          style={[
            styles.input,
            !draft && styles.emptyInput,
            { color: colors.text, backgroundColor: colors.background, borderColor: colors.border },
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          accessibilityLabel={t('messages.send')}
          isDisabled={!text}
          onPress={sendDraft}
        />
      </Row>
      {isAttaching && (
        <AttachmentSheet onSend={sendMessage} onClose={() => setIsAttaching(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
  // iOS keeps the height of a multiline input after its text is cleared.
  emptyInput: { height: MINIMUM_TARGET_SIZE, paddingBottom: 0 },
});
