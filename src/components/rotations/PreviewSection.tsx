import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  QueryFallback,
  type QueryState,
  SectionHeader,
} from '@/components/common';
import { ApiError } from '@/services/api/errors';

interface PreviewSectionProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** The server's preview of a form's write, or the reason that it would be refused. */
export function PreviewSection<Data>({
  query,
  children,
}: PreviewSectionProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.error instanceof ApiError && query.error.status < 500)
    return <ErrorNotice error={query.error} />;
  return (
    <>
      <SectionHeader title={t('rotations.plan.title')} />
      {query.data === undefined ? (
        <QueryFallback
          query={query}
          skeleton={{ blockHeights: [76], rowCount: 1 }}
        />
      ) : (
        children(query.data)
      )}
    </>
  );
}
