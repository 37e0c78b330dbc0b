import { screen } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../testing';
import { buildMoveItem, buildPlanChange } from '../../testing/builders/plan';
import { PlanHistoryScreen } from './PlanHistoryScreen';

test('earlier changes load by the cursor of the last page', async () => {
  const listChanges = ({ params }) =>
    params.cursor === '7'
      ? { items: [buildPlanChange({ title: 'Skip Tuesday' })], nextCursor: null }
      : { items: [buildPlanChange()], nextCursor: '7' };
  const { user } = await renderScreen(<PlanHistoryScreen />, {
    routes: { 'GET /plan-changes': listChanges },
  });

  await user.press(await screen.findByRole('button', { name: 'Show earlier changes' }));

  expect(await screen.findByText('Skip Tuesday')).toBeOnTheScreen();
});

test('a change that can no longer be undone says why', async () => {
  const change = buildPlanChange({ state: 'applied' });
  const { user } = await renderScreen(<PlanHistoryScreen />, {
    routes: {
      'GET /plan-changes': { items: [change], nextCursor: null },
      [`POST /plan-changes/${change.id}/undo`]: buildErrorResponse(
        409,
        'undo_unavailable',
        'Its workouts have changed.',
      ),
    },
  });
  await user.press(await screen.findByRole('button', { name: /Repair your week/ }));

  await user.press(screen.getByRole('button', { name: 'Undo this change' }));

  expect(await screen.findByText('Its workouts have changed.')).toBeOnTheScreen();
});

test('a change whose days have passed offers no Undo', async () => {
  const change = buildPlanChange({
    state: 'applied',
    resolvedAt: '2027-04-10T07:00:00Z',
    diff: { items: [buildMoveItem('2027-04-09', '2027-04-11')] },
  });
  const { user } = await renderScreen(<PlanHistoryScreen />, {
    routes: { 'GET /plan-changes': { items: [change], nextCursor: null } },
  });

  await user.press(await screen.findByRole('button', { name: /Repair your week/ }));

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo this change' })).not.toBeOnTheScreen();
});
