import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, ListGroup, ListRow, Overline, Sheet, Text } from '../../components';
import { useStyles, useTheme } from '../../theme';
import { FORM_BANDS, getFormBand } from './formBands';

const COLOR_TOKENS = {
  load: 'foregroundMuted',
  fitness: 'chartFitness',
  fatigue: 'chartFatigue',
  form: 'chartForm',
};

/** `form` is today's value, or undefined until it has loaded. */
export function FitnessGuideSheet({ isOpen, form, onClose }) {
  const { t } = useTranslation('fitness');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  const currentBand = getFormBand(form);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} overline={t('title')} title={t('guide.title')}>
      {Object.entries(COLOR_TOKENS).map(([metric, token]) => (
        <View key={metric} style={styles.term}>
          <Overline dotColor={colors[token]}>{t(`common:metrics.${metric}`)}</Overline>
          <Text>{t(`guide.${metric}`)}</Text>
        </View>
      ))}
      <ListGroup footnote={t('guide.forecast')}>
        {FORM_BANDS.map(band => (
          <ListRow
            key={band.key}
            title={t(`form.${band.key}.label`)}
            subtitle={t(`form.${band.key}.range`)}
            trailing={
              band === currentBand && <Badge tone={band.tone} label={t('common:date.today')} />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  term: { gap: spacing[4] },
});
