import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { useUnreadCounts } from '../../../hooks/useUnreadCounts';

/** The driving screen shows how many messages are unread, and never their text. */
export function HeldMessagesNote(): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadCounts().messageCount;
  return count > 0 ? (
    <AppText color="muted" align="center">
      {t('messages.held', { count })}
    </AppText>
  ) : null;
}
