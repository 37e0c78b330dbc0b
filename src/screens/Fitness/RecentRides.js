import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, SectionContent } from '../../components';
import { EmptyCard } from '../../components/fitness/EmptyCard';
import { AddRideSheet } from '../../components/rides/imports/AddRideSheet';
import { ImportStatus } from '../../components/rides/imports/ImportStatus';
import { useFileImport } from '../../components/rides/imports/useFileImport';
import { RideListItem } from '../../components/rides/RideListItem';
import { listPageItems } from '../../data/pagination';
import { useListRidesInfiniteQuery } from '../../data/rides';
import { FitnessSection } from './FitnessSection';

const RIDE_COUNT = 3;

export function RecentRides() {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();
  const query = useListRidesInfiniteQuery();
  const { importFile, isPicking } = useFileImport();
  const [isAdding, setIsAdding] = useState(false);

  const rides = listPageItems(query.data).slice(0, RIDE_COUNT);
  const isEmpty = rides.length === 0;

  return (
    <FitnessSection
      title={t('rides:list.title')}
      actionLabel={t('common:actions.seeAll')}
      onActionPress={() => navigation.navigate('Rides')}
    >
      <SectionContent query={query}>
        {() =>
          isEmpty ? (
            <EmptyCard icon={Bike} title={t('rides.emptyTitle')} message={t('rides.empty')} />
          ) : (
            rides.map(ride => (
              <RideListItem
                key={ride.id}
                ride={ride}
                onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
              />
            ))
          )
        }
      </SectionContent>
      <ImportStatus />
      <ActionButton
        variant={isEmpty ? 'primary' : 'secondary'}
        size="medium"
        icon={Plus}
        label={t('rides:add.title')}
        isLoading={isPicking}
        onPress={() => setIsAdding(true)}
      />
      <AddRideSheet isOpen={isAdding} onClose={() => setIsAdding(false)} onImport={importFile} />
    </FitnessSection>
  );
}
