import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINIMUM_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ScreenChromeContext } from './ScreenChrome';

type Props = { title: string; subtitle?: string; action?: ReactNode };

/** The header of a tab. */
export function TabHeader({ title, subtitle, action }: Props): ReactNode {
  return (
    <Row style={styles.header}>
      <Column gap="none" fill>
        <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {action}
    </Row>
  );
}

/** The header of a pushed screen: Back, a title, `action`, and the role's own control. */
export function StackHeader({ title, subtitle, action }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headerAction } = useContext(ScreenChromeContext);
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column gap="none" fill>
        <AppText
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {action}
        {headerAction}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MINIMUM_TARGET_SIZE },
  actions: { minWidth: MINIMUM_TARGET_SIZE },
});
