import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { getButton, renderScreen } from '../../../testing';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmSheet } from './ConfirmSheet';
import { FormSheet } from './FormSheet';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';

function OpenSheet({ as: Component = Sheet, ...props }) {
  const [isOpen, setIsOpen] = useState(true);

  return <Component title="Options" isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

function PaywallButton() {
  const navigation = useNavigation();

  return <ActionButton label="See Premium" onPress={() => navigation.navigate('Paywall')} />;
}

const queryTitle = () => screen.queryByRole('heading', { name: 'Options' });

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('the close button closes the sheet', async () => {
  const { user } = await renderScreen(<OpenSheet />);

  await user.press(getButton('Close'));

  expect(queryTitle()).not.toBeOnTheScreen();
});

test('the Android back button closes the sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderScreen(<OpenSheet onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the sheet hides when another screen opens', async () => {
  const { user } = await renderScreen(<OpenSheet footer={<PaywallButton />} />);

  await user.press(getButton('See Premium'));

  expect(queryTitle()).not.toBeOnTheScreen();
});

test('a menu item runs its action', async () => {
  const onPress = jest.fn();
  const { user } = await renderScreen(
    <OpenSheet as={MenuSheet} items={[{ label: 'Skip', onPress }]} />,
  );

  await user.press(getButton('Skip'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a menu item closes the menu', async () => {
  const { user } = await renderScreen(
    <OpenSheet as={MenuSheet} items={[{ label: 'Skip', onPress: jest.fn() }]} />,
  );

  await user.press(getButton('Skip'));

  expect(queryTitle()).not.toBeOnTheScreen();
});

test('a confirmation cannot be closed while it is loading', async () => {
  const { user } = await renderScreen(
    <OpenSheet as={ConfirmSheet} confirmLabel="Delete" isLoading />,
  );

  await user.press(getButton('Close'));

  expect(queryTitle()).toBeOnTheScreen();
});

describe('closing a dirty FormSheet', () => {
  test('keeps it open when the rider keeps editing', async () => {
    const { user } = await renderScreen(<OpenSheet as={FormSheet} isDirty />);

    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));

    expect(queryTitle()).toBeOnTheScreen();
  });

  test('closes it when the rider discards the changes', async () => {
    const { user } = await renderScreen(<OpenSheet as={FormSheet} isDirty />);

    await user.press(getButton('Close'));
    await user.press(getButton('Discard changes'));

    expect(queryTitle()).not.toBeOnTheScreen();
  });
});
