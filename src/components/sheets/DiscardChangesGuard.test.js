import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { StackHeader } from '../layout/StackHeader';
import { DiscardChangesGuard } from './DiscardChangesGuard';

async function pressBack({ isDirty }) {
  const context = await renderScreen(
    <>
      <StackHeader title="Profile" />
      <DiscardChangesGuard isDirty={isDirty} />
    </>,
  );
  await context.user.press(screen.getByRole('button', { name: 'Back' }));
  return context;
}

test('an unchanged form closes without confirmation', async () => {
  const { getCurrentRoute } = await pressBack({ isDirty: false });

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a dirty form stays open when the rider keeps editing', async () => {
  const { user, getCurrentRoute } = await pressBack({ isDirty: true });

  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('a dirty form closes when the rider discards the changes', async () => {
  const { user, getCurrentRoute } = await pressBack({ isDirty: true });

  await user.press(screen.getByRole('button', { name: 'Discard changes' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});
