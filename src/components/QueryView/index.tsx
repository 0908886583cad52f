import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { DeferredContent } from '../DeferredContent';
import { ErrorView } from '../ErrorView';
import { LoadingPlaceholder } from '../LoadingPlaceholder';

/** A prefetch updates a screen that is not visible, which must not delay the one that is. */
function DeferredWhileUnfocused({ children }: PropsWithChildren): ReactElement {
  return <DeferredContent isDeferred={!useIsFocused()}>{children}</DeferredContent>;
}

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Placeholder blocks in the shape of the loaded content. */
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>({
  query,
  placeholder,
  children,
}: QueryViewProps<Data>): ReactElement {
  return (
    <DeferredWhileUnfocused>
      {query.status === 'pending' && <LoadingPlaceholder>{placeholder}</LoadingPlaceholder>}
      {query.status === 'error' && <ErrorView onRetry={query.refetch} />}
      {query.status === 'success' && children(query.data)}
    </DeferredWhileUnfocused>
  );
}
