import type { ReactNode } from 'react';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/Progress';

/** One segment for each card or question, filled up to the current one. */
export function StepBar({
  stepCount,
  currentIndex,
}: {
  stepCount: number;
  currentIndex: number;
}): ReactNode {
  return (
    <Row gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <Column key={index} fill>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
        </Column>
      ))}
    </Row>
  );
}
