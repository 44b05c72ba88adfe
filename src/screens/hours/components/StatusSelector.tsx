import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useStatusChange } from '../../../components/duty/useStatusChange';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { DUTY_STATUSES } from '../../../domain/hos/limits';
import { useAppSelector } from '../../../store/hooks';
import { selectDutyStatus } from '../../../store/logbookSelectors';
import { dutyIcons } from '../../../theme/dutyIcons';
import { useTheme } from '../../../theme/ThemeContext';
import { dutyColors, radii, spacing } from '../../../theme/tokens';

export function StatusSelector(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentStatus = useAppSelector(selectDutyStatus);
  const { requestStatus, sheet } = useStatusChange();
  return (
    <Row gap="sm" align="stretch" role="radiogroup" aria-label={t('hours.changeStatus')}>
      {DUTY_STATUSES.map(status => {
        const isCurrent = status === currentStatus;
        const label = t(`common.statuses.${status}`);
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isCurrent}
            accessibilityLabel={label}
            onPress={() => requestStatus(status)}
            style={[
              styles.option,
              { backgroundColor: isCurrent ? dutyColors[status].fill : colors.card },
            ]}
          >
            <Icon
              name={dutyIcons[status]}
              size={24}
              color="onHero"
              tone={isCurrent ? undefined : dutyColors[status].tone}
            />
            <AppText
              variant="label"
              align="center"
              color={isCurrent ? 'onHero' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
      {sheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
