import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StatusView } from '@/components/StatusView';

/** Stands in for a page whose stored text has not arrived. */
export function PageStatus({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.error) return <StatusView isLoading title="Opening the page" />;
  const retry = { label: 'Retry', onPress: query.refetch };
  return (
    <StatusView
      isError
      title="This page can't be opened"
      message={query.error.message}
      actions={[retry]}
    />
  );
}
