import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InboxEntry } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import { CATEGORY_STYLES } from '../categoryStyles';

type Props = { entry: InboxEntry; timeLabel: string; onPress(): void };

export function InboxRow({ entry, timeLabel, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnread = !entry.readAt;
  const label = [entry.title, entry.body, timeLabel, isUnread && t('notifications.unread')]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <Row padding="md">
        <TintedIcon size="small" {...CATEGORY_STYLES[entry.category]} />
        <Column gap="none" fill>
          <AppText variant={isUnread ? 'strong' : 'body'}>{entry.title}</AppText>
          {entry.body ? (
            <AppText variant="caption" color="muted" numberOfLines={3}>
              {entry.body}
            </AppText>
          ) : null}
          <AppText variant="small" color="muted">
            {timeLabel}
          </AppText>
        </Column>
        {isUnread && <Icon name="ellipse" size={10} color="accent" />}
      </Row>
    </Touchable>
  );
}
