import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import { subSeconds } from 'date-fns/subSeconds';
import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { zManualRideInput } from '../../data/generated/schemas';
import { formatDate, parseLocalDate, toIsoDate } from '../../format';

const getStart = ({ date, time }) => parseLocalDate(`${date}T${time}`);

const getDurationS = ({ hours, minutes }) =>
  Math.round(hours * secondsInHour + minutes * secondsInMinute);

const isAcceptedAs = fieldName => value =>
  zManualRideInput.shape[fieldName].safeParse(value).success;

/** Returns the form's values for `ride`, or for a new ride of one hour that has just ended. */
export function buildFormValues(ride, nowMs) {
  const start = ride?.startAt ?? startOfHour(subHours(nowMs, 1));
  const totalMinutes = Math.round((ride?.durationS ?? secondsInHour) / secondsInMinute);
  return {
    name: ride?.name ?? '',
    date: toIsoDate(start),
    time: formatDate(start, 'time'),
    hours: Math.floor(totalMinutes / minutesInHour),
    minutes: totalMinutes % minutesInHour,
    distanceM: ride?.distanceM ?? null,
    elevationGainM: ride?.elevationGainM ?? null,
    isIndoor: ride?.isIndoor ?? false,
    rpe: ride?.rpe ?? null,
  };
}

/** Returns the form's values for an unrated ride of `workout`, on the workout's date. */
export function buildWorkoutFormValues({ name, date, durationS }, nowMs) {
  const startAt = max([startOfHour(subSeconds(nowMs, durationS)), startOfDay(nowMs)]);
  return { ...buildFormValues({ name, durationS, startAt }, nowMs), date };
}

/** Returns the request body for valid form values. */
export function buildRideInput({ date, time, hours, minutes, ...fields }) {
  return {
    ...fields,
    startAt: getStart({ date, time }).toISOString(),
    durationS: getDurationS({ hours, minutes }),
  };
}

/** The limits are the server's own, from the generated schema. */
export function createFormSchema(t, clock) {
  const durationPart = z.number().min(0, t('manual.errors.duration')).nullable();
  const createQuantity = fieldName =>
    z
      .number()
      .nullable()
      .refine(isAcceptedAs(fieldName), t(`manual.errors.${fieldName}`));

  return z
    .looseObject({
      hours: durationPart,
      minutes: durationPart,
      distanceM: createQuantity('distanceM'),
      elevationGainM: createQuantity('elevationGainM'),
    })
    .refine(values => isAcceptedAs('durationS')(getDurationS(values)), {
      path: ['hours'],
      message: t('manual.errors.duration'),
    })
    .refine(values => getStart(values) <= clock.now(), {
      path: ['time'],
      message: t('manual.errors.future'),
    });
}
