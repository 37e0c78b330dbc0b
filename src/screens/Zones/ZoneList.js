import { useTranslation } from 'react-i18next';

import { Dot, ListGroup, ListRow, ValueText } from '../../components';
import { formatRange } from '../../format';
import { useTheme } from '../../theme';

export function ZoneList({ zoneSet: { unit, zones } }) {
  const { t } = useTranslation('account');
  const { zoneColors } = useTheme();

  return (
    <ListGroup>
      {zones.map(({ index, low, high }) => (
        <ListRow
          key={index}
          accessible
          leading={<Dot color={zoneColors[index]} size={10} />}
          title={t('common:charts.zoneLabel', {
            number: index + 1,
            name: t(`common:zones.${index}`),
          })}
          subtitle={t(`zones.sensations.${index}`)}
          trailing={
            <ValueText
              variant="headline"
              value={high === null ? t('zones.openRange', { low }) : formatRange(low, high)}
              unit={unit}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
