import { useState } from 'react';

import { useIsOnline } from '../../src/data/connectivity';
import { useServices } from '../../src/ServicesContext';
import { ControlButton, ControlRow, Panel } from './Panel';

const TEST_MESSAGE = { title: 'Coach', body: 'This is a test message.', link: 'leadout://coach' };

export function PhonePanel({ onRestart, onRotate }) {
  const { network, push } = useServices();
  const isOnline = useIsOnline();
  const [isPushDenied, setIsPushDenied] = useState(false);

  function togglePushPermission() {
    push.setPermitted(isPushDenied);
    setIsPushDenied(!isPushDenied);
  }

  function pressNextReminder() {
    const [reminder] = push.getReminders();
    if (!reminder) {
      throw new Error('No reminder is scheduled. Turn reminders on under You.');
    }
    push.emitMessage({ ...reminder, isPressed: true });
  }

  return (
    <Panel title="Phone">
      <ControlRow label="Device">
        <ControlButton
          label="Offline"
          isSelected={!isOnline}
          onPress={() => network.setOffline(isOnline)}
        />
        <ControlButton label="Restart app" onPress={onRestart} />
        {onRotate && <ControlButton label="Rotate" onPress={onRotate} />}
      </ControlRow>
      <ControlRow label="Push">
        <ControlButton label="Test message" onPress={() => push.emitMessage(TEST_MESSAGE)} />
        <ControlButton label="Tap next reminder" onPress={pressNextReminder} />
        <ControlButton label="Deny" isSelected={isPushDenied} onPress={togglePushPermission} />
      </ControlRow>
    </Panel>
  );
}
