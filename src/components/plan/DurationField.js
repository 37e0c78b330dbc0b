import { Card, Field, Stepper } from '..';
import { useStyles } from '../../theme';
import { formatAvailableMinutes } from '../availability/formatAvailableMinutes';

/** A labelled Stepper. `value`, `min`, `max` and `step` are in minutes. */
export function DurationField({ label, hint, error, ...stepperProps }) {
  const styles = useStyles(createStyles);

  return (
    <Field label={label} hint={hint} error={error}>
      <Card style={styles.card}>
        <Stepper
          accessibilityLabel={label}
          formatValue={formatAvailableMinutes}
          {...stepperProps}
        />
      </Card>
    </Field>
  );
}

const createStyles = ({ spacing }) => ({
  card: { padding: spacing[8] },
});
