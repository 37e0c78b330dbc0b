import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, Sheet, Text, Touchable } from '../../../components';
import { EmptyCard } from '../../../components/fitness/EmptyCard';
import { formatDuration, formatNumber } from '../../../format';
import { useStyles } from '../../../theme';
import { ProfileRadar } from './ProfileRadar';

function ProfileDetails({ profile: { riderType, abilities } }) {
  const { t } = useTranslation('fitness');

  return (
    <>
      <Text>{t(`profile.types.${riderType}.reading`)}</Text>
      <ProfileRadar abilities={abilities} />
      <ListGroup footnote={t('profile.explanation')}>
        {abilities.map(({ durationS, wattsPerKg, score }) => (
          <ListRow
            key={durationS}
            title={t(`profile.abilities.${durationS}`)}
            subtitle={t('profile.ability', {
              wattsPerKg: formatNumber(wattsPerKg, 1),
              duration: formatDuration(durationS),
            })}
            trailing={<Text variant="title2">{score}</Text>}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** With no effort missing, the profile lacks only the rider's weight. */
function MissingProfile({ missingDurationsS }) {
  const { t } = useTranslation('fitness');

  const durations = missingDurationsS.map(formatDuration).join(', ');

  return (
    <>
      <Text>{t('profile.explanation')}</Text>
      <EmptyCard message={durations ? t('profile.empty', { durations }) : t('profile.noWeight')} />
    </>
  );
}

/** The rider's type as a badge, which opens the whole profile. */
export function RiderProfile({ analytics: { riderProfile, missingProfileDurationsS } }) {
  const { t } = useTranslation('fitness');
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);

  const typeName = riderProfile && t(`profile.types.${riderProfile.riderType}.name`);
  const label = typeName ?? t('notEnoughData');

  return (
    <>
      <Touchable
        accessibilityLabel={t('profile.open', { type: label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Badge icon={Radar} label={label} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        overline={typeName ? t('profile.title') : t('analytics.title')}
        title={typeName ?? t('profile.title')}
      >
        {riderProfile ? (
          <ProfileDetails profile={riderProfile} />
        ) : (
          <MissingProfile missingDurationsS={missingProfileDurationsS} />
        )}
      </Sheet>
    </>
  );
}

const createStyles = ({ sizes }) => ({
  button: { minHeight: sizes.minTouchTarget, justifyContent: 'center' },
});
