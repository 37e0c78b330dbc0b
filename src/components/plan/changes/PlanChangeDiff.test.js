import { screen } from '@testing-library/react-native';
import { times } from 'lodash-es';

import { renderScreen } from '../../../../testing';
import { buildMoveItem, buildPlanChange } from '../../../../testing/builders/plan';
import { PlanChangeDiff } from './PlanChangeDiff';

function renderDiff(diff) {
  return renderScreen(<PlanChangeDiff diff={buildPlanChange({ diff }).diff} />);
}

test('shows race-day Form with a sign and one decimal', async () => {
  const raceDay = { before: { fitness: 58.7, form: 9.8 }, after: { fitness: 59, form: 10 } };

  await renderDiff({ raceDay });

  expect(screen.getByLabelText('Form goes from +9.8 to +10.0')).toBeOnTheScreen();
});

test('summarises a hidden week by its totals', async () => {
  const totals = { before: { workoutCount: 5, load: 400 }, after: { workoutCount: 4, load: 310 } };

  await renderDiff({ laterWeeks: [{ startDate: '2027-05-03', ...totals }] });

  expect(screen.getByText('5 → 4')).toBeOnTheScreen();
  expect(screen.getByText('400 → 310')).toBeOnTheScreen();
});

test('names the rules that the change overrides', async () => {
  await renderDiff({ conflicts: ['Friday and Saturday are both hard days.'] });

  expect(screen.getByText('Friday and Saturday are both hard days.')).toBeOnTheScreen();
});

test('says so when no workout changes', async () => {
  await renderDiff({ items: [] });

  expect(screen.getByText('Your workouts stay as they are.')).toBeOnTheScreen();
});

test('reveals the rest of a long diff on request', async () => {
  const { user } = await renderDiff({ items: times(5, () => buildMoveItem()) });

  await user.press(screen.getByRole('button', { name: 'Show 2 more changes' }));

  expect(screen.getAllByText('Moved from Thursday')).toHaveLength(5);
});
