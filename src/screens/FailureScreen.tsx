import type { ReactElement } from 'react';
import { ErrorView } from '../components/ErrorView';
import { ScreenContainer, ScreenScroll } from '../components/Screen';

/** Replaces the whole app after a failed start-up or a rendering error. */
export function FailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScreenContainer>
      <ScreenScroll>
        <ErrorView onRetry={onRetry} />
      </ScreenScroll>
    </ScreenContainer>
  );
}
