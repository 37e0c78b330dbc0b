import { screen } from '@testing-library/react-native';

import { buildErrorResponse, NO_RESPONSE, renderScreen } from '../../testing';
import { SignInScreen } from './SignInScreen';

async function submitEmail(email, result = null) {
  const context = await renderScreen(<SignInScreen />, {
    rider: null,
    routes: { 'POST /auth/code': result },
  });
  await context.user.paste(screen.getByLabelText('Email'), email);
  await context.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return context;
}

test('opens code entry for the trimmed email', async () => {
  const { getCurrentRoute } = await submitEmail(' sam@example.com ');

  expect(getCurrentRoute()).toMatchObject({
    name: 'CodeEntry',
    params: { email: 'sam@example.com' },
  });
});

test('explains an invalid email beside the field', async () => {
  await submitEmail('sam.example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('says so when the server is unreachable', async () => {
  await submitEmail('sam@example.com', NO_RESPONSE);

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t reach Leadout/);
});

test('lets a rider past the code limit enter the newest code', async () => {
  const { getCurrentRoute } = await submitEmail(
    'sam@example.com',
    buildErrorResponse(429, 'too_many_codes', 'Use the newest one.'),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'CodeEntry',
    params: { warning: 'Use the newest one.' },
  });
});

test.each([
  ['Terms', 'SignInTerms'],
  ['Privacy', 'SignInPrivacy'],
])('opens %s before sign-in', async (name, expectedRouteName) => {
  const { getCurrentRoute, user } = await renderScreen(<SignInScreen />, { rider: null });

  await user.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
