import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormNumberField } from '..';
import { useStyles } from '../../theme';

/** The fields of createThresholdSchema. */
export function ThresholdFields({ control, units }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);

  const renderOptionalField = (name, unit) => (
    <FormNumberField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t('fields.unknown')}
      unit={unit}
      style={styles.field}
    />
  );

  return (
    <>
      <View style={styles.row}>
        <FormNumberField
          control={control}
          name="weightKg"
          label={t('fields.weightKg')}
          quantity="weight"
          units={units}
          style={styles.field}
        />
        {renderOptionalField('ftpW', t('common:units.watts'))}
      </View>
      <View style={styles.row}>
        {renderOptionalField('thrHr', t('common:units.bpm'))}
        {renderOptionalField('maxHr', t('common:units.bpm'))}
      </View>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[12], rowGap: spacing[16] },
  field: { flexGrow: 1, flexBasis: 154 },
});
