import { useTranslation } from 'react-i18next';

import { ActionButton } from '../buttons/ActionButton';
import { ScreenList } from '../layout/ScreenList';

/** A ScreenList that loads the next page of the infinite `query` near its end. */
export function PagedList({ query, nextPageLabel, ...listProps }) {
  const { t } = useTranslation();

  const { hasNextPage, isError, isFetching, isFetchingNextPage, fetchNextPage, refetch } = query;

  const handleEndReached = () => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  };

  return (
    <ScreenList
      onRefresh={refetch}
      onEndReached={handleEndReached}
      ListFooterComponent={
        hasNextPage ? (
          <ActionButton
            variant="text"
            label={nextPageLabel ?? t('actions.showMore')}
            isLoading={isFetchingNextPage}
            onPress={() => fetchNextPage()}
          />
        ) : null
      }
      {...listProps}
    />
  );
}
