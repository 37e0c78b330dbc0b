import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderScreen } from '../../../testing';
import { ActionButton } from '../buttons/ActionButton';
import { FormNumberField } from './FormField';

const resolver = zodResolver(z.object({ weightKg: z.number().min(30, 'Too low').nullable() }));

function WeightForm({ units, onSubmit }) {
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { weightKg: 72 } });

  return (
    <>
      <FormNumberField
        control={control}
        name="weightKg"
        label="Weight"
        quantity="weight"
        units={units}
      />
      <ActionButton label="Save" onPress={handleSubmit(({ weightKg }) => onSubmit(weightKg))} />
      <ActionButton label="Reset" onPress={() => reset()} />
    </>
  );
}

async function submitWeight(text, units = 'metric') {
  const onSubmit = jest.fn();
  const { user } = await renderScreen(<WeightForm units={units} onSubmit={onSubmit} />);
  await user.clear(screen.getByLabelText('Weight'));
  await user.type(screen.getByLabelText('Weight'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return { user, onSubmit };
}

test('accepts a decimal comma', async () => {
  const { onSubmit } = await submitWeight('68,5');

  expect(onSubmit).toHaveBeenCalledWith(68.5);
});

test('keeps the text as it was typed', async () => {
  await submitWeight('68,50');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68,50');
});

test('submits null for an empty field', async () => {
  const { onSubmit } = await submitWeight('');

  expect(onSubmit).toHaveBeenCalledWith(null);
});

test('converts pounds to kilograms', async () => {
  const { onSubmit } = await submitWeight('165', 'imperial');

  expect(onSubmit).toHaveBeenCalledWith(expect.closeTo(74.843, 3));
});

test('keeps the stored kilograms when the displayed pounds are retyped', async () => {
  const { onSubmit } = await submitWeight('158.7', 'imperial');

  expect(onSubmit).toHaveBeenCalledWith(72);
});

test('shows the message of the schema', async () => {
  await submitWeight('7');

  expect(screen.getByRole('alert')).toHaveTextContent('Too low');
});

test('names the cause when the text is ambiguous', async () => {
  await submitWeight('1,200');

  expect(screen.getByRole('alert')).toHaveTextContent(/thousands separator/);
});

test('replaces the typed text when the form is reset', async () => {
  const { user } = await submitWeight('68,5');

  await user.press(screen.getByRole('button', { name: 'Reset' }));

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('72');
});
