import type { ReactNode } from 'react';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="strong" role="heading">
      {children}
    </AppText>
  );
}
