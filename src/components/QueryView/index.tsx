import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorView } from '../ErrorView';
import { LoadingPlaceholder } from '../LoadingPlaceholder';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Placeholder blocks in the shape of the loaded content. */
  placeholder: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryView<Data>({ query, placeholder, children }: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case 'pending':
      return <LoadingPlaceholder>{placeholder}</LoadingPlaceholder>;
    case 'error':
      return <ErrorView onRetry={query.refetch} />;
    case 'success':
      return children(query.data);
  }
}
