import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FormDateField,
  FormField,
  FormNumberField,
  FormTextField,
  ListGroup,
  RpeSelector,
  SwitchRow,
  Text,
  TimeField,
} from '../../components';
import { useRider } from '../../data/rider';
import { MAX_RIDE_NAME_LENGTH } from '../../data/rides';
import { useToday } from '../../data/useToday';
import { useStyles } from '../../theme';

export function ManualRideFields({ control }) {
  const { t } = useTranslation('rides');
  const { units } = useRider();
  const today = useToday();
  const styles = useStyles(createStyles);

  const bindField = name => ({ control, name, label: t(`manual.fields.${name}`) });
  const bindColumn = name => ({ ...bindField(name), style: styles.column });

  return (
    <>
      <FormTextField
        {...bindField('name')}
        placeholder={t('manual.optional')}
        maxLength={MAX_RIDE_NAME_LENGTH}
      />
      <FormDateField {...bindField('date')} maxDate={today} />
      <FormField as={TimeField} {...bindField('time')} />
      <View style={styles.row}>
        <FormNumberField {...bindColumn('hours')} decimals={2} unit={t('common:units.hours')} />
        <FormNumberField {...bindColumn('minutes')} unit={t('common:units.minutes')} />
      </View>
      <View style={styles.rating}>
        <FormField as={RpeSelector} control={control} name="rpe" />
        <Text variant="caption" tone="muted">
          {t('manual.ratingHint')}
        </Text>
      </View>
      <View style={styles.row}>
        <FormNumberField
          {...bindColumn('distanceM')}
          quantity="distance"
          units={units}
          placeholder={t('manual.optional')}
        />
        <FormNumberField
          {...bindColumn('elevationGainM')}
          quantity="elevation"
          units={units}
          placeholder={t('manual.optional')}
        />
      </View>
      <ListGroup>
        <FormField
          as={SwitchRow}
          control={control}
          name="isIndoor"
          icon={House}
          title={t('indoor')}
        />
      </ListGroup>
    </>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing[12] },
  column: { flex: 1 },
  rating: { gap: spacing[8] },
});
