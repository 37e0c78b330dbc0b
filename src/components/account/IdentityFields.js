import { differenceInYears } from 'date-fns/differenceInYears';
import { subYears } from 'date-fns/subYears';
import UserRound from 'lucide-react-native/icons/user-round';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormTextField } from '..';
import { useToday } from '../../data/useToday';
import { parseLocalDate, toIsoDate } from '../../format';
import { MAX_NAME_LENGTH } from './profileSchemas';

const INITIAL_AGE_YEARS = 35;
const MAX_AGE_YEARS = 110;

/** The `name` and `birthDate` fields of IDENTITY_SCHEMA. */
export function IdentityFields({ control }) {
  const { t } = useTranslation('account');
  const today = useToday();
  const birthDate = useWatch({ control, name: 'birthDate' });

  const getBirthDateAtAge = years => toIsoDate(subYears(parseLocalDate(today), years));
  const age = birthDate && differenceInYears(parseLocalDate(today), parseLocalDate(birthDate));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.optional')}
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        hint={birthDate ? t('fields.age', { count: age }) : t('fields.birthDateHint')}
        initialDate={getBirthDateAtAge(INITIAL_AGE_YEARS)}
        minDate={getBirthDateAtAge(MAX_AGE_YEARS)}
        maxDate={today}
      />
    </>
  );
}
