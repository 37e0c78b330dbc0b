// The limits come from the server's schema. This module adds the messages that riders see.
import * as z from 'zod';

import { zProfileUpdate } from '../../data/generated/schemas';
import { getUnitLabel, toDisplayValue } from '../../format';
import { i18n } from '../../i18n';

/** Returns the field's schema without its optional and nullable wrappers. */
const getServerSchema = fieldName => zProfileUpdate.shape[fieldName].unwrap().unwrap();

export const MAX_NAME_LENGTH = getServerSchema('name').maxLength;
export const MAX_WEEKLY_HOURS = getServerSchema('recentWeeklyHours').maxValue;

function createRangeSchema(fieldName, unit, toDisplayUnit = value => value) {
  const schema = getServerSchema(fieldName);
  const message = i18n.t(schema.isInt ? 'account:fields.integerRange' : 'account:fields.range', {
    min: Math.ceil(toDisplayUnit(schema.minValue)),
    max: Math.floor(toDisplayUnit(schema.maxValue)),
    unit,
  });
  return z.any().refine(value => value === null || schema.safeParse(value).success, message);
}

export const IDENTITY_SCHEMA = z.object({
  name: z.string().transform(name => name.trim() || null),
  birthDate: z.string(i18n.t('account:fields.birthDateRequired')),
});

export function createThresholdSchema(units) {
  const toDisplayWeight = weightKg => toDisplayValue('weight', weightKg, units);
  return z
    .object({
      weightKg: createRangeSchema(
        'weightKg',
        getUnitLabel('weight', units),
        toDisplayWeight,
      ).refine(weightKg => weightKg !== null, i18n.t('account:fields.weightRequired')),
      ftpW: createRangeSchema('ftpW', i18n.t('units.watts')),
      thrHr: createRangeSchema('thrHr', i18n.t('units.bpm')),
      maxHr: createRangeSchema('maxHr', i18n.t('units.bpm')),
    })
    .refine(({ thrHr, maxHr }) => !thrHr || !maxHr || thrHr <= maxHr, {
      path: ['thrHr'],
      error: i18n.t('account:fields.thresholdAboveMax'),
    });
}
