import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { DvirItemCode } from '../../../api/generated/endpoints';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Layout';
import { TintedIcon } from '../../../components/TintedIcon';
import { Touchable } from '../../../components/Touchable';
import type { ItemResult } from '../../../domain/inspections/draft';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, spacing, type Tone } from '../../../theme/tokens';
import { DVIR_ITEM_ICONS } from '../itemIcons';

const RESULT_TONES: Record<ItemResult, Tone> = {
  unchecked: 'neutral',
  passed: 'success',
  incomplete: 'danger',
  defect: 'danger',
  unsafe: 'danger',
};

const MAX_FONT_SCALE = 1.2;

/** The narrowest screen, in points at the default font size, on which two tiles fit a row. */
const TWO_COLUMN_WIDTH = 340;

type Props = { code: DvirItemCode; result: ItemResult; onPress(): void };

export function ChecklistTile({ code, result, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const tone = RESULT_TONES[result];
  const name = t(`inspections.items.${code}`);
  const resultLabel = t(`inspections.results.${result}`);
  return (
    <Touchable
      accessibilityLabel={`${name}, ${resultLabel}`}
      onPress={onPress}
      style={[
        styles.tile,
        width / fontScale < TWO_COLUMN_WIDTH && styles.fullWidth,
        {
          backgroundColor: colors.card,
          borderColor: tone === 'danger' ? colors.danger : colors.card,
        },
      ]}
    >
      <TintedIcon icon={DVIR_ITEM_ICONS[code]} tone={tone} size="small" />
      <Column gap="none" fill>
        <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {name}
        </AppText>
        <AppText
          variant={result === 'unchecked' ? 'caption' : 'label'}
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {resultLabel}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  fullWidth: { flexBasis: '100%' },
});
