import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { RpeSelector } from './RpeSelector';

test('reports a rating after one press', async () => {
  const onChange = jest.fn();
  const { user } = await renderScreen(<RpeSelector value={null} onChange={onChange} />);

  await user.press(screen.getByRole('radio', { name: '8, Very hard' }));

  expect(onChange).toHaveBeenCalledWith(8);
});

test('triggers the selection haptic', async () => {
  const haptics = { trigger: jest.fn() };
  const { user } = await renderScreen(<RpeSelector value={null} onChange={jest.fn()} />, {
    services: { haptics },
  });

  await user.press(screen.getByRole('radio', { name: '2, Easy' }));

  expect(haptics.trigger).toHaveBeenCalledWith('selection');
});

test('marks the current rating as checked', async () => {
  await renderScreen(<RpeSelector value={8} onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('8, Very hard');
});
