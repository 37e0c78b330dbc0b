import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderScreen } from '../../../testing';
import { AvailabilityEditor } from './AvailabilityEditor';

function StatefulEditor() {
  const [value, setValue] = useState([
    { weekday: 1, maxMinutes: 90 },
    { weekday: 6, maxMinutes: 180 },
  ]);

  return <AvailabilityEditor value={value} onChange={setValue} />;
}

const getSlider = name => screen.getByRole('adjustable', { name });

function dragTuesdayTo(y) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('availability-1'), [{ y }, { y }, { y }]),
  );
}

test('shows the total of the week', async () => {
  await renderScreen(<StatefulEditor />);

  expect(screen.getByText('4 h 30 min')).toBeOnTheScreen();
});

test('treats a missing weekday as a rest day', async () => {
  await renderScreen(<StatefulEditor />);

  expect(getSlider('Monday')).toHaveAccessibilityValue({ text: 'Rest day' });
});

test('the stepper adds 15 minutes to the selected day', async () => {
  const { user } = await renderScreen(<StatefulEditor />);

  await user.press(getSlider('Tuesday'));
  await user.press(screen.getByRole('button', { name: 'Increase Tuesday' }));

  expect(getSlider('Tuesday')).toHaveAccessibilityValue({ text: '1 hour 45 minutes' });
});

test('the stepper cannot decrease a rest day', async () => {
  const { user } = await renderScreen(<StatefulEditor />);

  await user.press(getSlider('Monday'));

  expect(screen.getByRole('button', { name: 'Decrease Monday' })).toBeDisabled();
});

test('a screen reader decrements a day by 15 minutes', async () => {
  await renderScreen(<StatefulEditor />);

  fireEvent(getSlider('Sunday'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(getSlider('Sunday')).toHaveAccessibilityValue({ text: '2 hours 45 minutes' });
});

test.each([
  ['to the top of the track', '3 hours 30 minutes', 0],
  ['far above the track', '12 hours', -5000],
  ['below the track', 'Rest day', 5000],
])('a drag %s sets %p', async (_, expected, y) => {
  await renderScreen(<StatefulEditor />);

  await dragTuesdayTo(y);

  expect(getSlider('Tuesday')).toHaveAccessibilityValue({ text: expected });
});
