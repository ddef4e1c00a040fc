import type { ReactElement } from 'react';
import { Txt } from '@/components/ui/Txt';
import { failureText } from '@/utils/words/failureText';

/** A modal covers the toast, so a write that fails inside one says why here. */
export function FailureLine({ failure }: { failure: Error | null }): ReactElement | null {
  if (failure === null) return null;
  return (
    <Txt variant="caption" tone="danger">
      {failureText(failure)}
    </Txt>
  );
}
