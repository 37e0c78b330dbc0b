import { Screen, Wordmark } from '../components';

export function SignInScreen() {
  return (
    <Screen>
      <Wordmark />
    </Screen>
  );
}
