import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, IntervalChart, Sheet, Text, useToast } from '../../components';
import { useRecordingStorage, useStoredRecordings } from '../../data/recordings';
import { formatDate, formatTimer } from '../../format';
import { canResume } from '../../player/recording';
import { useServices } from '../../ServicesContext';
import { DiscardSheet } from './DiscardSheet';
import { PendingResultSheet } from './PendingResultSheet';
import { useSaveRecording } from './useSaveRecording';

const CHART_HEIGHT = 72;

/** Offers what a killed app left unfinished: a ride to resume or save, and then a test result. */
export function RecoveryPrompt() {
  // While the player covers the tabs, its own ride is among the stored recordings.
  return useIsFocused() ? <FirstUnfinishedItem /> : null;
}

function FirstUnfinishedItem() {
  const {
    recordings: [recording],
    reloadRecordings,
  } = useStoredRecordings();

  return recording ? (
    <RecoverySheet key={recording.id} recording={recording} onResolved={reloadRecordings} />
  ) : (
    <PendingResultSheet />
  );
}

function RecoverySheet({ recording, onResolved }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { deleteRecording } = useRecordingStorage();
  const saveRecording = useSaveRecording();
  const showToast = useToast();
  // A dismissed prompt returns the next time that the tabs gain focus.
  const [openSheet, setOpenSheet] = useState('recovery');
  const [isSaving, setIsSaving] = useState(false);

  const { id, startAt, workout, progress, samples } = recording;
  const context = workout.type;
  const isResumable = canResume(recording, clock.now());

  const handleSave = async () => {
    setIsSaving(true);
    try {
      const nextRoute = await saveRecording(recording);
      if (nextRoute) navigation.navigate(nextRoute.name, nextRoute.params);
      onResolved();
    } catch {
      showToast({ tone: 'error', message: t('end.saveFailedMessage') });
      setIsSaving(false);
    }
  };
  const handleDiscard = () =>
    deleteRecording(id).then(onResolved, () =>
      showToast({ tone: 'error', message: t('discard.failed') }),
    );

  return (
    <>
      <Sheet
        isOpen={openSheet === 'recovery'}
        onClose={() => setOpenSheet(null)}
        tone="warning"
        overline={t('recovery.overline', { context })}
        title={workout.name}
        footer={
          <>
            {isResumable && (
              <ActionButton
                label={t('recovery.resume', { context })}
                isDisabled={isSaving}
                onPress={() => navigation.navigate('Player', { recordingId: id })}
              />
            )}
            <ActionButton
              label={t('end.save', { context })}
              variant={isResumable ? 'secondary' : 'primary'}
              isLoading={isSaving}
              onPress={handleSave}
            />
            <ActionButton
              label={t('end.discard')}
              variant="textMuted"
              isDisabled={isSaving}
              onPress={() => setOpenSheet('discard')}
            />
          </>
        }
      >
        <Text tone="muted">
          {t('recovery.message', {
            duration: formatTimer(samples.length),
            date: formatDate(startAt),
          })}
        </Text>
        <IntervalChart
          steps={workout.steps}
          height={CHART_HEIGHT}
          positionS={samples.length + progress.skippedS}
        />
      </Sheet>
      <DiscardSheet
        isOpen={openSheet === 'discard'}
        workout={workout}
        onConfirm={handleDiscard}
        onClose={() => setOpenSheet('recovery')}
      />
    </>
  );
}
