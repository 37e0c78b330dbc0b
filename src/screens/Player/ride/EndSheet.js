import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, Sheet, Text } from '../../../components';
import { formatTimer } from '../../../format';
import { DiscardSheet } from '../DiscardSheet';
import { useObservedState } from '../useObservedState';

export function EndSheet({ session, isOpen, onClose }) {
  const { t } = useTranslation('player');
  const workout = useObservedState(session, state => state.workout);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const context = workout.type;

  return (
    <>
      <Sheet
        isOpen={isOpen && !isDiscarding}
        overline={workout.name}
        title={t('end.title', { context })}
        onClose={onClose}
        footer={
          <>
            <ActionButton label={t('end.save', { context })} onPress={() => session.finish()} />
            <ButtonRow>
              <ActionButton
                label={t('end.discard')}
                variant="secondary"
                onPress={() => setIsDiscarding(true)}
              />
              <ActionButton label={t('end.continue')} variant="secondary" onPress={onClose} />
            </ButtonRow>
          </>
        }
      >
        <EndSummary session={session} />
      </Sheet>
      <DiscardSheet
        isOpen={isDiscarding}
        workout={workout}
        onConfirm={() => session.discard()}
        onClose={() => setIsDiscarding(false)}
      />
    </>
  );
}

function EndSummary({ session }) {
  const { t } = useTranslation('player');
  const riddenS = useObservedState(session, state => state.riddenS);
  const remainingS = useObservedState(session, state => state.remainingS);

  return (
    <Text variant="bodyLarge" tone="muted" isTabular>
      {t('end.summary', { ridden: formatTimer(riddenS), remaining: formatTimer(remainingS) })}
    </Text>
  );
}
