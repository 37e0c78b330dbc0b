import { OfflineBanner, Screen } from '../components';
import { AccountGroup } from './You/AccountGroup';
import { AppearanceGroup } from './You/AppearanceGroup';
import { OutboxBanner } from './You/OutboxBanner';
import { PlanSettingsGroup } from './You/PlanSettingsGroup';
import { RiderHeader } from './You/RiderHeader';
import { TrainingGroup } from './You/TrainingGroup';
import { ZonesCard } from './You/ZonesCard';

export function YouScreen() {
  return (
    <Screen>
      <RiderHeader />
      <OfflineBanner />
      <OutboxBanner />
      <ZonesCard />
      <TrainingGroup />
      <PlanSettingsGroup />
      <AppearanceGroup />
      <AccountGroup />
    </Screen>
  );
}
