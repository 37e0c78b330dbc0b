import { find } from 'lodash-es';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, StatusBanner } from '../../components';
import { FullPlanCard } from '../../components/plan/calendar/FullPlanCard';
import { useCachedCalendar } from '../../data/planCalendar';
import { useToday } from '../../data/useToday';
import { NextGoalCard } from './NextGoalCard';
import { PendingChangeNotice } from './PendingChangeNotice';
import { SeasonChart } from './SeasonChart';
import { selectSeasonWeeks } from './seasonLayout';
import { SeasonSheet } from './SeasonSheet';
import { TodayCard } from './today/TodayCard';
import { UnratedRideBanner } from './UnratedRideBanner';
import { UpcomingWeeks } from './UpcomingWeeks';
import { useExternalPlan } from './useExternalPlan';

export function ActivePlan({ overview }) {
  const { t } = useTranslation('plan');
  const today = useToday();
  const calendar = useCachedCalendar();
  const [isExternal, setIsExternal] = useExternalPlan();
  const [isSeasonOpen, setIsSeasonOpen] = useState(false);

  const seasonWeeks = selectSeasonWeeks(overview, today);
  const currentDay = find(calendar.days, { date: today });

  const openSeason = () => setIsSeasonOpen(true);

  return (
    <>
      {seasonWeeks.length > 0 && (
        <SeasonChart weeks={seasonWeeks} today={today} onPress={openSeason} />
      )}
      <PendingChangeNotice change={overview.pendingChange} />
      {isExternal && (
        <StatusBanner
          tone="brand"
          icon={ExternalLink}
          title={t('external.bannerTitle')}
          message={t('external.bannerMessage')}
          actionLabel={t('external.resume')}
          onActionPress={() => setIsExternal(false)}
        />
      )}
      <UnratedRideBanner days={calendar.days} today={today} />
      {overview.nextGoalPrompt && <NextGoalCard prompt={overview.nextGoalPrompt} />}
      {currentDay && (
        <TodayCard day={currentDay} laterDays={calendar.days.filter(day => day.date > today)} />
      )}
      <UpcomingWeeks calendar={calendar} today={today} />
      <ActionButton variant="secondary" label={t('season.open')} onPress={openSeason} />
      <FullPlanCard overview={overview} />
      <SeasonSheet
        weeks={seasonWeeks}
        today={today}
        isOpen={isSeasonOpen}
        onClose={() => setIsSeasonOpen(false)}
      />
    </>
  );
}
