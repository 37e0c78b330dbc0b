import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { DateField, TimeField } from './DateField';

test('DateField reports the picked day as yyyy-MM-dd', async () => {
  const onChange = jest.fn();
  const { user } = await renderScreen(<DateField label="Date" value={null} onChange={onChange} />);

  await user.press(screen.getByRole('button', { name: 'Date, Choose a date' }));
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 5, 19, 23, 30));

  expect(onChange).toHaveBeenLastCalledWith('2027-06-19');
});

test('TimeField reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  const { user } = await renderScreen(
    <TimeField label="Start" value="09:00" onChange={onChange} />,
  );

  await user.press(screen.getByRole('button', { name: 'Start, 09:00' }));
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 5, 19, 8, 30));

  expect(onChange).toHaveBeenLastCalledWith('08:30');
});

test('collapsing the picker of an empty field accepts the date that it shows', async () => {
  const onChange = jest.fn();
  const { user } = await renderScreen(
    <DateField label="Date" value={null} initialDate="2027-06-19" onChange={onChange} />,
  );

  await user.press(screen.getByRole('button', { expanded: false }));
  await user.press(screen.getByRole('button', { expanded: true }));

  expect(onChange).toHaveBeenCalledWith('2027-06-19');
});
