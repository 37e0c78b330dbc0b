import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { ActionButton } from './ActionButton';

async function pressButton(props) {
  const onPress = jest.fn();
  const { user } = await renderScreen(<ActionButton label="Save" onPress={onPress} {...props} />);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return onPress;
}

test('calls onPress when pressed', async () => {
  expect(await pressButton()).toHaveBeenCalledTimes(1);
});

test('ignores presses while loading', async () => {
  expect(await pressButton({ isLoading: true })).not.toHaveBeenCalled();
});

test('ignores presses while disabled', async () => {
  expect(await pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});
