import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, Icon, Text, Touchable } from '../../../components';
import { isRampStep } from '../../../player/thresholdTests';
import { useStyles } from '../../../theme';
import { useObservedState } from '../useObservedState';
import { IsCompactContext } from './IsCompactContext';
import { RideText } from './RideText';

export function RideControls({ session, onEndPress }) {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const isCompact = useContext(IsCompactContext);
  const isPaused = useObservedState(session, state => state.status === 'paused');
  const isLastStep = useObservedState(session, state => state.nextStep === null);
  const isInRamp = useObservedState(session, state => isRampStep(state.workout, state.stepIndex));

  const mainTone = isPaused ? 'onFill' : 'inverse';

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <SideButton icon={Square} label={t('ride.end')} onPress={onEndPress} />
      <Touchable
        onPress={() => (isPaused ? session.resume() : session.pause())}
        style={[styles.button, styles.mainButton, isPaused && styles.resumeButton]}
      >
        <Icon icon={isPaused ? Play : Pause} tone={mainTone} isFilled />
        <RideText tone={mainTone}>{isPaused ? t('ride.resume') : t('ride.pause')}</RideText>
      </Touchable>
      <SideButton
        icon={isInRamp ? Flag : SkipForward}
        label={isInRamp ? t('ride.endRamp') : t('ride.skip')}
        onPress={isLastStep ? onEndPress : () => session.skipStep()}
      />
    </View>
  );
}

function SideButton({ icon, label, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable onPress={onPress} style={[styles.button, styles.sideButton]}>
      <Icon icon={icon} isFilled />
      <Text maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE} variant="caption" weight="bold">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.playerButtonHeight, flexDirection: 'row', gap: spacing.listGap },
  compactRow: { minHeight: sizes.buttonHeight },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  mainButton: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing[8],
    backgroundColor: colors.foregroundDefault,
  },
  resumeButton: { backgroundColor: colors.brandFill },
  sideButton: {
    minWidth: '23%',
    gap: spacing[2],
    paddingHorizontal: spacing[8],
    backgroundColor: colors.backgroundControl,
  },
});
