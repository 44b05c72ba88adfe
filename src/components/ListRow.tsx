import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { useTheme } from '../theme/ThemeContext';
import type { Tone } from '../theme/tokens';
import { AppText } from './AppText';
import { Chip, type ChipProps } from './Chip';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { TintedIcon } from './TintedIcon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  /** A state, shown beside the title and read with it. */
  chip?: ChipProps;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function ListRow(props: Props): ReactNode {
  const {
    title,
    subtitle,
    value,
    chip,
    icon,
    tone = 'neutral',
    leading,
    trailing,
    onPress,
  } = props;
  const content = (
    <Row padding="md">
      {icon ? <TintedIcon icon={icon} tone={tone} size="small" /> : leading}
      <Column gap="none" fill>
        <Row wrap rowGap="none" justify="space-between">
          <AppText variant="strong">{title}</AppText>
          {value ? (
            <AppText variant="caption" color="muted">
              {value}
            </AppText>
          ) : null}
          {chip && <Chip {...chip} />}
        </Row>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      accessibilityLabel={[title, subtitle, value, chip?.label].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<Props, 'title' | 'subtitle' | 'icon' | 'tone'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={props.title}
      value={isOn}
      onValueChange={onChange}
      color={colors.accent}
      hitSlop={12}
    />
  );
  return <ListRow {...props} trailing={control} />;
}
