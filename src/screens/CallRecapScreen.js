import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionButton, Glow, Headline, QueryContent, Screen, StackHeader } from '../components';
import { ActionCard } from '../components/coach/ActionCard';
import { CoachText } from '../components/coach/CoachText';
import { useGetVoiceCallQuery } from '../data/voiceCalls';
import { formatDate } from '../format';

export function CallRecapScreen() {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const { callId } = useRoute().params;
  const callQuery = useGetVoiceCallQuery(callId);

  const hasOpenChange = callQuery.data?.proposedChanges.some(change => change.state === 'proposed');

  return (
    <Screen
      background={<Glow preset="coach" />}
      header={<StackHeader isModal title={t('recap.title')} buttonVariant="translucent" />}
      footer={
        callQuery.data &&
        !hasOpenChange && (
          <ActionButton label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <QueryContent query={callQuery} errorTitle={t('recap.errorTitle')}>
        {call => (
          <>
            <Headline>
              {t(call.remainingS > 0 ? 'recap.headline' : 'recap.timeUpHeadline', {
                month: formatDate(call.month, 'month'),
              })}
            </Headline>
            <CoachText text={call.recap} />
            {call.proposedChanges.map(change => (
              <ActionCard key={change.id} change={change} />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
