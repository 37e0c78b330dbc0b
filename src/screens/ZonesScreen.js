import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  HeroCard,
  IconButton,
  Screen,
  SectionContent,
  SectionHeader,
  SegmentedControl,
  StackHeader,
} from '../components';
import { ZoneBars } from '../components/account/ZoneBars';
import { listZoneSets } from '../components/account/zoneSets';
import { useListThresholdsQuery, useRider } from '../data/rider';
import { ThresholdHistory } from './Zones/ThresholdHistory';
import { ThresholdTestCard } from './Zones/ThresholdTestCard';
import { ZoneList } from './Zones/ZoneList';

export function ZonesScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const rider = useRider();
  const historyQuery = useListThresholdsQuery();
  const [selectedMode, setSelectedMode] = useState(rider.targetMode === 'power' ? 'power' : 'hr');

  const zoneSets = listZoneSets(rider);
  const zoneSet = zoneSets.find(({ mode }) => mode === selectedMode);

  return (
    <Screen
      header={
        <StackHeader
          title={t('zones.title')}
          actions={
            <IconButton
              icon={Pencil}
              accessibilityLabel={t('zones.edit')}
              onPress={() => navigation.navigate('Profile')}
            />
          }
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('zones.modeLabel')}
        options={zoneSets.map(({ mode }) => ({
          value: mode,
          label: t(`targetMode.${mode}.label`),
        }))}
        value={selectedMode}
        onChange={setSelectedMode}
      />
      {zoneSet.threshold === null ? (
        <ThresholdTestCard zoneSet={zoneSet} />
      ) : (
        <>
          <HeroCard>
            <ZoneBars zoneSet={zoneSet} />
          </HeroCard>
          <ZoneList zoneSet={zoneSet} />
        </>
      )}
      <SectionHeader title={t('zones.history')} />
      <SectionContent query={historyQuery}>
        {({ items }) => <ThresholdHistory entries={items} units={rider.units} />}
      </SectionContent>
    </Screen>
  );
}
