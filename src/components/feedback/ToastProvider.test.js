import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { ActionButton } from '../buttons/ActionButton';
import { useToast } from './ToastProvider';

function ToastButton({ toast }) {
  const showToast = useToast();

  return <ActionButton label="Show" onPress={() => showToast(toast)} />;
}

async function renderToast(toast) {
  const { user } = await renderScreen(<ToastButton toast={toast} />);
  await user.press(screen.getByRole('button', { name: 'Show' }));
  return user;
}

test('shows the message as an alert', async () => {
  await renderToast({ message: 'Saved' });

  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
});

test('disappears after its timeout', async () => {
  await renderToast({ message: 'Saved' });

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('runs its action when the action is pressed', async () => {
  const onPress = jest.fn();
  const user = await renderToast({ message: 'Moved', action: { label: 'Undo', onPress } });

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
