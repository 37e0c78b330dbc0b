import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'lodash-es';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  DiscardChangesGuard,
  Field,
  FormField,
  OfflineBanner,
  Screen,
  SectionHeader,
  SegmentedControl,
  StackHeader,
  StatusBanner,
  Text,
  useToast,
} from '../components';
import { IdentityFields } from '../components/account/IdentityFields';
import { createThresholdSchema, IDENTITY_SCHEMA } from '../components/account/profileSchemas';
import { ThresholdFields } from '../components/account/ThresholdFields';
import { zSex } from '../data/generated/schemas';
import { useRider, useUpdateRiderMutation } from '../data/rider';

function createSchema(units) {
  return createThresholdSchema(units).safeExtend({
    ...IDENTITY_SCHEMA.shape,
    sex: zSex.nullable(),
  });
}

function toFormValues({ name, birthDate, sex, weightKg, ftpW, thrHr, maxHr }) {
  return { name: name ?? '', birthDate, sex, weightKg, ftpW, thrHr, maxHr };
}

function SexField({ value, onChange }) {
  const { t } = useTranslation('account');

  const options = [...zSex.options, null].map(sex => ({
    value: sex,
    label: t(`fields.sexes.${sex ?? 'unspecified'}`),
  }));

  return (
    <Field label={t('fields.sex')} hint={t('fields.sexHint')}>
      <SegmentedControl
        accessibilityLabel={t('fields.sex')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const showToast = useToast();
  const rider = useRider();
  const [updateRider, { error }] = useUpdateRiderMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createSchema(rider.units)),
    defaultValues: toFormValues(rider),
  });

  const { dirtyFields, isDirty, isSubmitting } = formState;

  const saveProfile = handleSubmit(async values => {
    // Unedited fields are omitted, so that they cannot overwrite a change made elsewhere.
    const result = await updateRider(pick(values, Object.keys(dirtyFields)));
    if (!result.error) {
      showToast({ message: t('profile.saved') });
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader title={t('profile.title')} />}
      footer={
        <>
          {error && <StatusBanner tone="error" title={error.message} />}
          <ActionButton
            label={t('common:actions.save')}
            isDisabled={!isDirty}
            isLoading={isSubmitting}
            onPress={saveProfile}
          />
        </>
      }
    >
      <OfflineBanner message={t('profile.offline')} />
      <SectionHeader title={t('profile.numbers')} />
      <ThresholdFields control={control} units={rider.units} />
      <Text variant="caption" tone="muted">
        {t('zones.effectiveDateNote')}
      </Text>
      <SectionHeader title={t('profile.about')} />
      <IdentityFields control={control} />
      <FormField as={SexField} control={control} name="sex" />
      <DiscardChangesGuard isDirty={isDirty && !isSubmitting} />
    </Screen>
  );
}
