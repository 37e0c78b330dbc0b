import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder, QueryContent, Screen, StackHeader } from '../../components';
import { formatRideStart } from '../../components/rides/rideText';
import { useGetRideAnalysisQuery, useRideQuery } from '../../data/rides';
import { useToday } from '../../data/useToday';
import { AnalysisPlaceholder } from './AnalysisPlaceholder';
import { BreakthroughCard } from './BreakthroughCard';
import { ChannelCharts } from './ChannelCharts';
import { CoachReviewCard } from './CoachReviewCard';
import { EffortChart } from './EffortChart';
import { FtpPromptCard } from './FtpPromptCard';
import { LoadSummary } from './LoadSummary';
import { PersonalBestBadges } from './PersonalBestBadges';
import { RideHeading } from './RideHeading';
import { RideMenu } from './RideMenu';
import { RideRating } from './RideRating';
import { RideSources } from './RideSources';
import { RideStats } from './RideStats';
import { TimeInZone } from './TimeInZone';
import { WorkoutComparison } from './WorkoutComparison';
import { WPrimeBalance } from './WPrimeBalance';

export function SavedRide({ rideId, outboxId, sentRide }) {
  const { t } = useTranslation('rides');
  const today = useToday();
  const rideQuery = useRideQuery(rideId, sentRide);
  const analysisQuery = useGetRideAnalysisQuery(rideId, { skip: !rideId });

  const ride = rideQuery.data;
  const analysis = analysisQuery.data;

  return (
    <Screen
      header={
        <StackHeader
          title={ride && formatRideStart(ride, today)}
          actions={ride && <RideMenu ride={ride} />}
        />
      }
      onRefresh={() => Promise.all([rideQuery.refetch(), analysisQuery.refetch()])}
    >
      <QueryContent
        query={rideQuery}
        errorTitle={t('detail.errorTitle')}
        skeleton={<LoadingPlaceholder variant="detail" />}
      >
        {() => (
          <>
            <RideHeading ride={ride} />
            {!analysis && <AnalysisPlaceholder ride={ride} query={analysisQuery} />}
            {analysis?.effortChart && <EffortChart ride={ride} analysis={analysis} />}
            <LoadSummary ride={ride} />
            {ride.ftpPrompt && <FtpPromptCard ride={ride} />}
            <PersonalBestBadges ride={ride} isNewRide={Boolean(outboxId)} />
            <RideRating ride={ride} outboxId={outboxId} />
            <CoachReviewCard rideId={ride.id} />
            <BreakthroughCard ride={ride} />
            {ride.workoutId && <WorkoutComparison ride={ride} analysis={analysis} />}
            {analysis?.zoneMode && <TimeInZone analysis={analysis} />}
            {analysis?.channelCharts.length > 0 && <ChannelCharts analysis={analysis} />}
            {ride.avgPower > 0 && <WPrimeBalance ride={ride} />}
            <RideStats ride={ride} bestEfforts={analysis?.bestEfforts ?? []} />
            <RideSources ride={ride} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
