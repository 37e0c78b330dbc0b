import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { FormNumberField } from '..';
import { useStyles } from '../../theme';

const MIN_FIELD_WIDTH = 154;

/** The fields of createThresholdSchema. */
export function ThresholdFields({ control, units }) {
  const { t } = useTranslation('account');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  const fieldStyle = [styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  const renderOptionalField = (name, unit) => (
    <FormNumberField
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      placeholder={t('fields.unknown')}
      unit={unit}
      style={fieldStyle}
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
          style={fieldStyle}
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
  field: { flexGrow: 1, flexShrink: 1 },
});
