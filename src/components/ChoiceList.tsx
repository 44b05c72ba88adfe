import type { ReactNode } from 'react';
import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export type Choice<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
};

type ListProps<Value> = {
  choices: Choice<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
};

type RowProps = Omit<Choice<string>, 'value'> & {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
};

const MARK_ICONS = {
  radio: ['ellipse-outline', 'checkmark-circle'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

export function ChoiceRow({
  role,
  label,
  description,
  icon,
  tone,
  isSelected,
  onPress,
}: RowProps): ReactNode {
  const mark = (
    <Icon
      name={MARK_ICONS[role][isSelected ? 1 : 0]}
      size={24}
      color={isSelected ? 'accent' : 'muted'}
    />
  );
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      accessibilityLabel={label}
      accessibilityHint={description}
      onPress={() => onPress()}
    >
      <ListRow title={label} subtitle={description} icon={icon} tone={tone} trailing={mark} />
    </Touchable>
  );
}

export function ChoiceList<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: ListProps<Value>): ReactNode {
  return (
    <Column gap="none" role="radiogroup">
      {choices.map(({ value, ...choice }) => (
        <ChoiceRow
          key={value}
          {...choice}
          role="radio"
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Column>
  );
}

type SheetProps<Value> = ListProps<Value> & { title: string; onClose(): void };

/** A sheet that closes when one of its choices is selected. */
export function ChoiceSheet<Value extends string>({
  title,
  onClose,
  onSelect,
  ...props
}: SheetProps<Value>): ReactNode {
  const handleSelect = (value: Value): void => {
    onClose();
    onSelect(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList {...props} onSelect={handleSelect} />
    </Sheet>
  );
}
