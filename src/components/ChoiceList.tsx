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

export function ChoiceList<Value extends string>({
  choices,
  selectedValue,
  onSelect,
}: ListProps<Value>): ReactNode {
  return (
    <Column gap="none" role="radiogroup">
      {choices.map(({ value, label, description, icon, tone }) => {
        const isSelected = value === selectedValue;
        const mark = (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accent' : 'muted'}
          />
        );
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={label}
            accessibilityHint={description}
            onPress={() => onSelect(value)}
          >
            <ListRow title={label} subtitle={description} icon={icon} tone={tone} trailing={mark} />
          </Touchable>
        );
      })}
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
