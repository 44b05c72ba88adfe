import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { useStatusChange } from '../../../components/duty/useStatusChange';
import { VehicleChip } from '../../../components/duty/VehicleChip';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useAppSelector } from '../../../store/hooks';
import { selectLogbook } from '../../../store/logbookSelectors';
import { spacing } from '../../../theme/tokens';
import { SPECIAL_CATEGORIES, SPECIAL_CATEGORY_NAMES } from '../specialCategories';

/** The vehicle, and the two ways to move it without Driving. While one is on, the way to end it. */
export function SpecialCategoryBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestStatus } = useStatusChange();
  const current = useAppSelector(state => selectLogbook(state).lastStatusChange?.payload);
  if (current?.specialCategory) {
    return (
      <Banner
        tone="info"
        icon={SPECIAL_CATEGORIES[current.specialCategory].icon}
        title={t(`logbook.categories.${current.specialCategory}.name`)}
        message={t('logbook.categories.active')}
        action={{
          label: t('logbook.categories.end'),
          onPress: () => requestStatus(current.status),
        }}
      />
    );
  }
  return (
    <Row wrap gap="sm" rowGap="none" justify="space-between" style={styles.bar}>
      <VehicleChip />
      <Row gap="sm" style={styles.shrink}>
        {SPECIAL_CATEGORY_NAMES.map(category => (
          <Touchable
            key={category}
            accessibilityLabel={t(`logbook.categories.${category}.shortName`)}
            onPress={() => navigation.navigate('SpecialCategory', { category })}
            style={styles.shrink}
          >
            <Chip
              tone="info"
              icon={SPECIAL_CATEGORIES[category].icon}
              label={t(`logbook.categories.${category}.shortName`)}
            />
          </Touchable>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.md },
  shrink: { flexShrink: 1 },
});
