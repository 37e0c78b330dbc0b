import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 365, label: '1 year', isLocked: true },
];

async function pressSegment(name) {
  const handlers = { onChange: jest.fn(), onLockedPress: jest.fn() };
  const { user } = await renderScreen(
    <SegmentedControl options={OPTIONS} value={7} {...handlers} />,
  );
  await user.press(screen.getByRole('radio', { name }));
  return handlers;
}

test('reports the value of a pressed segment', async () => {
  const { onChange } = await pressSegment('30 days');

  expect(onChange).toHaveBeenCalledWith(30);
});

test('ignores a press on the selected segment', async () => {
  const { onChange } = await pressSegment('7 days');

  expect(onChange).not.toHaveBeenCalled();
});

test('a locked segment calls onLockedPress in place of onChange', async () => {
  const { onChange, onLockedPress } = await pressSegment('1 year, needs Premium');

  expect(onLockedPress).toHaveBeenCalledWith(365);
  expect(onChange).not.toHaveBeenCalled();
});
