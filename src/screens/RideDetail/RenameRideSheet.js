import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton, FormSheet, FormTextField } from '../../components';
import { getRideTitle } from '../../components/rides/rideText';
import { MAX_RIDE_NAME_LENGTH, useUpdateRideMutation } from '../../data/rides';

export function RenameRideSheet({ ride, isOpen, onClose }) {
  const { t } = useTranslation('rides');
  const [updateRide] = useUpdateRideMutation();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    values: { name: getRideTitle(ride) },
  });

  const handleClose = () => {
    reset();
    onClose();
  };

  const handleSave = handleSubmit(async ({ name }) => {
    const { error } = await updateRide({ rideId: ride.id, name });
    if (error) {
      setError('name', { message: error.message });
    } else {
      onClose();
    }
  });

  return (
    <FormSheet
      isOpen={isOpen}
      isDirty={formState.isDirty}
      onClose={handleClose}
      title={t('menu.rename')}
      footer={
        <ActionButton
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSave}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('manual.fields.name')}
        maxLength={MAX_RIDE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
    </FormSheet>
  );
}
