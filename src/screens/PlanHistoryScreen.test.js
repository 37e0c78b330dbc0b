import { screen } from '@testing-library/react-native';

import { buildErrorResponse, renderScreen } from '../../testing';
import { buildPlanChange } from '../../testing/builders/plan';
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
        'Its days have passed.',
      ),
    },
  });
  await user.press(await screen.findByRole('button', { name: /Repair your week/ }));

  await user.press(screen.getByRole('button', { name: 'Undo this change' }));

  expect(await screen.findByText('Its days have passed.')).toBeOnTheScreen();
});
