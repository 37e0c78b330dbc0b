import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { Card, Field, Stepper } from '..';
import { formatDuration } from '../../format';
import { useStyles } from '../../theme';

/** A labelled Stepper. `value`, `min`, `max` and `step` are in minutes. */
export function DurationField({ label, hint, error, ...stepperProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const formatMinutes = minutes =>
    minutes === 0 ? t('availability.rest') : formatDuration(minutes * secondsInMinute);

  return (
    <Field label={label} hint={hint} error={error}>
      <Card style={styles.card}>
        <Stepper accessibilityLabel={label} formatValue={formatMinutes} {...stepperProps} />
      </Card>
    </Field>
  );
}

const createStyles = ({ spacing }) => ({
  card: { padding: spacing[8] },
});
