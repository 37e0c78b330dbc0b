import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  DiscardChangesGuard,
  Screen,
  StackHeader,
  StatusBanner,
} from '../components';
import { useRideQuery } from '../data/rides';
import { useServices } from '../ServicesContext';
import { ManualRideFields } from './ManualRide/ManualRideFields';
import {
  buildFormValues,
  buildRideInput,
  buildWorkoutFormValues,
  createFormSchema,
} from './ManualRide/manualRideForm';
import { useSaveManualRide } from './ManualRide/useSaveManualRide';

/**
 * Adds a ride that no device recorded. Ride Detail opens it with `rideId` to edit one, and Workout
 * Detail with `workout` to fill it in.
 */
export function ManualRideScreen() {
  const { t } = useTranslation('rides');
  const { clock } = useServices();
  const { rideId, workout } = useRoute().params ?? {};
  const { data: ride } = useRideQuery(rideId);
  const saveRide = useSaveManualRide(rideId);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: workout
      ? buildWorkoutFormValues(workout, clock.now())
      : buildFormValues(ride, clock.now()),
    resolver: zodResolver(createFormSchema(t, clock)),
  });

  const { errors, isDirty, isSubmitting } = formState;

  const handleSave = handleSubmit(async values => {
    const error = await saveRide(buildRideInput(values));
    if (error) {
      setError('root', { message: error.message });
    }
  });

  return (
    <Screen
      header={<StackHeader isModal title={rideId ? t('manual.editTitle') : t('manual.addTitle')} />}
      footer={
        <>
          {errors.root && <StatusBanner tone="error" title={errors.root.message} />}
          <ActionButton label={t('manual.save')} isLoading={isSubmitting} onPress={handleSave} />
        </>
      }
    >
      <ManualRideFields control={control} />
      <DiscardChangesGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
