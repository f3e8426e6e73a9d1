import type { ReactElement, ReactNode } from 'react';
import { t } from '../../locales';
import { errorCode, errorText } from '../../utils/errors';
import { Banner } from './Banner';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Spinner } from './Spinner';

interface QueryViewProps<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  empty?: EmptyStateProps & { when(data: Data): boolean };
  /** One part of a screen, whose failure takes a line and not the whole. */
  section?: boolean;
  children(data: Data): ReactNode;
}

/** A query's loading, offline, error and empty states. Older data stays on show under a failure. */
export function QueryView<Data>({
  query,
  empty,
  section,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { data, error } = query;
  const offline = errorCode(error) === 'OFFLINE';
  const retry = {
    label: t('common.retry'),
    onPress: () => void query.refetch(),
  };
  const failure = (
    <Banner
      rounded={section}
      tone='error'
      text={errorText(error)}
      action={retry}
    />
  );
  if (data === undefined) {
    if (!error) return <Spinner />;
    if (section) return failure;
    return offline ? (
      <EmptyState
        icon='wifi'
        title={t('common.noConnection')}
        hint={t('common.offlineHint')}
        action={retry}
      />
    ) : (
      <EmptyState
        icon='exclamation-circle'
        title={t('common.failed')}
        hint={errorText(error)}
        action={retry}
      />
    );
  }
  return (
    <>
      {!!error && !offline && failure}
      {empty?.when(data) ? <EmptyState {...empty} /> : children(data)}
    </>
  );
}
