import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  EmptyPlaceholder,
  IconButton,
  OfflineBanner,
  PagedList,
  QueryContent,
  Screen,
  StackHeader,
} from '../components';
import { AddRideSheet } from '../components/rides/imports/AddRideSheet';
import { ImportStatus } from '../components/rides/imports/ImportStatus';
import { useFileImport } from '../components/rides/imports/useFileImport';
import { listPageItems } from '../data/pagination';
import { dropLaterRidePages, useListRidesInfiniteQuery } from '../data/rides';
import { RideRow } from './Rides/RideRow';

export function RidesScreen() {
  const { t } = useTranslation('rides');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const ridesQuery = useListRidesInfiniteQuery();
  const { importFile, isPicking } = useFileImport();
  const [isAdding, setIsAdding] = useState(false);

  useEffect(() => () => void dispatch(dropLaterRidePages()), [dispatch]);

  const rides = listPageItems(ridesQuery.data);
  const addButton = (
    <IconButton
      icon={Plus}
      accessibilityLabel={t('add.title')}
      isLoading={isPicking}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('list.title')} actions={addButton} />}
    >
      <PagedList
        query={ridesQuery}
        data={rides}
        renderItem={({ item, index }) => (
          <RideRow ride={item} previousDate={rides[index - 1]?.date} />
        )}
        ListHeaderComponent={
          <ImportStatus
            banner={ridesQuery.data && <OfflineBanner message={t('list.offlineMessage')} />}
          />
        }
        ListEmptyComponent={
          <QueryContent query={ridesQuery} errorTitle={t('list.errorTitle')}>
            {() => (
              <EmptyPlaceholder
                icon={Bike}
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                actionLabel={t('add.file')}
                onActionPress={importFile}
                secondaryLabel={t('add.connect')}
                onSecondaryPress={() => navigation.navigate('Connections')}
              />
            )}
          </QueryContent>
        }
      />
      <AddRideSheet isOpen={isAdding} onClose={() => setIsAdding(false)} onImport={importFile} />
    </Screen>
  );
}
