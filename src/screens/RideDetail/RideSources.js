import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, useOpenLink } from '../../components';
import { Section } from './Section';

const STRAVA_ACTIVITY_URL = 'https://www.strava.com/activities/';

/** Every copy of the ride. Strava's terms require a link to the activity. */
export function RideSources({ ride }) {
  const { t } = useTranslation('rides');
  const openLink = useOpenLink();

  const hasDuplicates = ride.recordings.length > 1;

  const buildStravaLink = externalId => ({
    role: 'link',
    title: t('sources.viewOnStrava'),
    onPress: () => openLink(STRAVA_ACTIVITY_URL + encodeURIComponent(externalId)),
  });

  return (
    <Section title={t('sources.title', { count: ride.recordings.length })}>
      <ListGroup footnote={hasDuplicates && t('sources.duplicates')}>
        {ride.recordings.map(({ source, externalId, deviceName }) => (
          <ListRow
            key={`${source}/${externalId}`}
            title={t(`sources.names.${source}`)}
            subtitle={deviceName}
            trailing={
              hasDuplicates &&
              source === ride.source &&
              externalId === ride.externalId && <Badge label={t('sources.inUse')} />
            }
            {...(source === 'strava' && buildStravaLink(externalId))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
