import { HttpStatusCode } from 'axios';

import { useIsOnline } from '../data/connectivity';
import { LoadingPlaceholder } from './feedback/LoadingPlaceholder';
import { ErrorPlaceholder, LockedPlaceholder } from './feedback/ScreenPlaceholder';

// The resource is deleted or no longer in the rider's tier, so its cached copy must not be shown.
const REVOKED_STATUSES = [HttpStatusCode.NotFound, HttpStatusCode.PaymentRequired];

function selectVisibleData({ currentData, data, error }) {
  if (!error) {
    return data;
  }
  // After an argument changes, `data` still holds the previous argument's result.
  return REVOKED_STATUSES.includes(error.status) ? undefined : currentData;
}

/**
 * Renders `children(data)` for the result of a query hook. Cached data takes precedence over the
 * loading, locked, offline and error states, which `renderPlaceholder` can wrap in a screen.
 */
export function QueryContent({
  query,
  errorTitle,
  skeleton = <LoadingPlaceholder />,
  renderPlaceholder = placeholder => placeholder,
  children,
}) {
  const isOnline = useIsOnline();

  const data = selectVisibleData(query);

  if (data !== undefined) {
    return children(data);
  }
  if (isOnline && !query.error) {
    return renderPlaceholder(skeleton);
  }
  if (query.error?.status === HttpStatusCode.PaymentRequired) {
    return renderPlaceholder(
      <LockedPlaceholder reason={query.error.code} message={query.error.message} />,
    );
  }
  return renderPlaceholder(
    <ErrorPlaceholder
      title={errorTitle}
      message={query.error?.message}
      isOffline={!isOnline}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />,
  );
}
