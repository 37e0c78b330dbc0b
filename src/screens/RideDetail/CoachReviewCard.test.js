import { screen } from '@testing-library/react-native';

import { buildRider, NO_RESPONSE, renderScreen } from '../../../testing';
import { CoachReviewCard } from './CoachReviewCard';

const REVIEW_ROUTE = 'GET /rides/ride-1/review';
const REVIEW = { text: 'A big first effort, then a 21 W fade.' };

function renderCard(tier, response = REVIEW) {
  return renderScreen(<CoachReviewCard rideId="ride-1" />, {
    rider: buildRider({ tier }),
    routes: { [REVIEW_ROUTE]: response },
  });
}

test('shows a Premium rider the review', async () => {
  await renderCard('premium');

  expect(screen.getByText(REVIEW.text)).toBeOnTheScreen();
});

test('requests no review for a free rider', async () => {
  const { server } = await renderCard('free');

  expect(server.getRequests(REVIEW_ROUTE)).toEqual([]);
});

test('opens the Paywall from the locked card', async () => {
  const { user, getCurrentRoute } = await renderCard('free');

  await user.press(screen.getByRole('button'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'review_locked' } });
});

test('loads the review again after a failure', async () => {
  const { user, server } = await renderCard('premium', NO_RESPONSE);
  server.setRoutes({ [REVIEW_ROUTE]: REVIEW });

  await user.press(screen.getByRole('button', { name: 'Load review' }));

  expect(await screen.findByText(REVIEW.text)).toBeOnTheScreen();
});
