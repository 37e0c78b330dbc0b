import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, QueryContent, Screen, StackHeader, Text } from '../components';
import { listPageItems } from '../data/pagination';
import { useListArchiveFilesInfiniteQuery, useListRideArchivesQuery } from '../data/rideArchives';
import { ArchiveFileRow } from './RideArchive/ArchiveFileRow';
import { ArchiveHeader } from './RideArchive/ArchiveHeader';

export function RideArchiveScreen() {
  const { t } = useTranslation('rides');
  const { archiveId } = useRoute().params;
  const [outcome, setOutcome] = useState(null);
  const { data: archives } = useListRideArchivesQuery();
  const filesQuery = useListArchiveFilesInfiniteQuery({ archiveId, outcome });

  const archive = archives?.items.find(({ id }) => id === archiveId);

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('archive.title')} />}>
      <PagedList
        query={filesQuery}
        data={listPageItems(filesQuery.currentData)}
        keyExtractor={file => String(file.index)}
        renderItem={({ item }) => <ArchiveFileRow file={item} />}
        ListHeaderComponent={
          archive && <ArchiveHeader archive={archive} outcome={outcome} onFilter={setOutcome} />
        }
        ListEmptyComponent={
          <QueryContent
            query={{ ...filesQuery, data: filesQuery.currentData }}
            errorTitle={t('archive.errorTitle')}
          >
            {() => <Text tone="muted">{t('archive.noResults')}</Text>}
          </QueryContent>
        }
      />
    </Screen>
  );
}
