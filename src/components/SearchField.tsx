import type { ReactNode } from 'react';
import { TextBox } from './form/TextBox';

type Props = { label: string; value: string; onChange(value: string): void };

export function SearchField({ label, value, onChange }: Props): ReactNode {
  return (
    <TextBox
      kind="search"
      icon="search-outline"
      accessibilityLabel={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
    />
  );
}
