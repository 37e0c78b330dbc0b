import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DENSE_MAX_FONT_SCALE,
  Dot,
  Glow,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Text,
  Touchable,
  useIsNarrowScreen,
} from '../../components';
import { useServices } from '../../ServicesContext';
import { useStyles, useTheme } from '../../theme';
import { CallControls } from './CallControls';
import { CallDial } from './CallDial';
import { Captions } from './Captions';

const TONES_BY_ACTIVITY = {
  speaking: 'success',
  listening: 'brand',
  thinking: 'muted',
  muted: 'warning',
  ending: 'muted',
};

function CallHeader({ activity }) {
  const { t } = useTranslation('coach');
  const { tones } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title2"
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        align="center"
      >
        {t('call.activeTitle')}
      </Text>
      <View style={styles.activity}>
        <Dot color={tones[TONES_BY_ACTIVITY[activity]].foreground} />
        <Text variant="caption">{t(`call.activities.${activity}`)}</Text>
      </View>
    </View>
  );
}

function PendingChanges({ changes }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  return (
    <ListGroup style={styles.pendingChanges}>
      <ListRow
        leading={<IconTile icon={CalendarClock} />}
        title={changes.at(-1).title}
        subtitle={t('call.confirmLater', { count: changes.length })}
      />
    </ListGroup>
  );
}

export function ActiveCall({ session, state, voice }) {
  const { t } = useTranslation('coach');
  const { speech } = useServices();
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();

  const activity = state.phase === 'active' ? state.activity : 'ending';
  const pendingChanges = state.proposedChanges.filter(change => change.state === 'proposed');

  return (
    <Screen
      isScrollable={false}
      background={<Glow preset="call" />}
      header={<CallHeader activity={activity} />}
      footer={<CallControls session={session} state={state} />}
      contentStyle={styles.content}
    >
      <View style={!isNarrowScreen && styles.spacedDial}>
        <CallDial
          remainingS={state.remainingS ?? voice.remainingS}
          voice={voice}
          activity={activity}
        />
        {activity === 'speaking' && (
          <Touchable onPress={() => speech.stop()} style={styles.interrupt}>
            <Text
              variant="captionSmall"
              tone="brand"
              allowFontScaling={false}
              style={styles.interruptLabel}
            >
              {t('call.interrupt')}
            </Text>
          </Touchable>
        )}
      </View>
      <Captions riderText={state.riderText} coachText={state.coachText}>
        {pendingChanges.length > 0 && <PendingChanges changes={pendingChanges} />}
      </Captions>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  header: { alignItems: 'center', gap: spacing[2], paddingTop: spacing[4] },
  activity: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
  content: { gap: spacing[12] },
  spacedDial: { marginTop: spacing[20] },
  pendingChanges: { marginTop: 'auto' },
  interrupt: { position: 'absolute', inset: 0, alignItems: 'center' },
  interruptLabel: { position: 'absolute', top: '67%' },
});
