import type { ReactNode } from 'react';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';

interface Props<Data> {
  query: {
    data?: Data;
    error?: unknown;
    isFetching?: boolean;
    refetch(): unknown;
  };
  skeleton?: ReactNode;
  isEmpty?(data: Data): boolean;
  empty?: ReactNode;
  children(data: Data): ReactNode;
}

/** Draws a query's data, even if its last refresh failed, or else why there is none. */
const QueryState = <Data,>({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  children,
}: Props<Data>) => {
  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? empty : children(query.data);
  }
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
};

export default QueryState;
