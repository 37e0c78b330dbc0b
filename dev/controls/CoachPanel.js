import { useState, useSyncExternalStore } from 'react';
import { TextInput } from 'react-native';

import { useServices } from '../../src/ServicesContext';
import { useStyles, useTheme } from '../../src/theme';
import { useDevApp } from './DevAppContext';
import { ChoiceRow, ControlButton, ControlRow, Panel } from './Panel';

const ACCESS_STATES = { Allowed: 'granted', Denied: 'denied', Unavailable: 'unavailable' };
const SAMPLE_PHRASES = ['How fresh am I?', 'Make my next workout easier', 'I’m away next Thursday'];

export function CoachPanel() {
  const { rider } = useDevApp();
  const { speechRecognition } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { subscribe, getState } = speechRecognition.store;
  const { access, isListening } = useSyncExternalStore(subscribe, getState);
  const [text, setText] = useState('');

  const sayTypedText = () => {
    if (isListening && text.trim() !== '') {
      speechRecognition.emitSpeech(text.trim());
      setText('');
    }
  };

  if (!rider) {
    return null;
  }
  return (
    <Panel title="Voice call">
      <ControlRow label={isListening ? 'Listening' : 'Not listening'}>
        <TextInput
          aria-label="Typed speech"
          placeholder="Type what the rider says"
          placeholderTextColor={colors.foregroundMuted}
          value={text}
          onChangeText={setText}
          onSubmitEditing={sayTypedText}
          style={styles.input}
        />
        <ControlButton label="Say" onPress={sayTypedText} />
      </ControlRow>
      {isListening && (
        <ControlRow label="Phrases">
          {SAMPLE_PHRASES.map(phrase => (
            <ControlButton
              key={phrase}
              label={phrase}
              onPress={() => speechRecognition.emitSpeech(phrase)}
            />
          ))}
        </ControlRow>
      )}
      <ChoiceRow
        label="Microphone"
        options={ACCESS_STATES}
        value={access}
        onChange={speechRecognition.setAccess}
      />
    </Panel>
  );
}

const createStyles = ({ colors, radii, spacing, typography }) => ({
  input: {
    ...typography.caption,
    flex: 1,
    minWidth: 120,
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[6],
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
    color: colors.foregroundDefault,
  },
});
