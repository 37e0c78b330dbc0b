import { screen } from '@testing-library/react-native';

import { advanceTime } from './advanceTime';

export const getButton = name => screen.getByRole('button', { name });

/** Presses a control, and waits for the requests that the press starts. */
export async function pressControl(user, name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime();
}
