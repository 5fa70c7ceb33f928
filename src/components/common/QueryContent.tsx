import type { ReactNode } from 'react';
import { isRecordUnavailable } from '@/services/api/errors';
import { ErrorState } from './EmptyState';
import { getVisibleData, type QueryState } from './queryState';
import { ScrollContent } from './ScrollContent';
import { Skeleton, type SkeletonProps } from './Skeleton';
import { StaleNotice } from './StaleNotice';

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonProps;
}

interface QueryContentProps<Data> extends QueryFallbackProps<Data> {
  /** Shown in every state, such as a period stepper. */
  header?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The scrolling body of a screen that shows one query, with its loading, failed and offline states. */
export function QueryContent<Data>({
  query,
  skeleton,
  header,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(query);
  return (
    <ScrollContent onRefresh={query.refetch}>
      {data !== undefined && <StaleNotice query={query} />}
      {header}
      {data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        children(data)
      )}
    </ScrollContent>
  );
}

/** What a query shows while it has no data. */
export function QueryFallback({
  query,
  skeleton,
}: QueryFallbackProps<unknown>): ReactNode {
  return query.error ? (
    <ErrorState
      error={query.error}
      onRetry={isRecordUnavailable(query.error) ? undefined : query.refetch}
    />
  ) : (
    <Skeleton {...skeleton} />
  );
}
