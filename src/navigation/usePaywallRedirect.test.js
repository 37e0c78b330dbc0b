import { act } from '@testing-library/react-native';

import { advanceTime, buildErrorResponse, renderScreen } from '../../testing';
import { api } from '../data/api';
import { navigationRef } from './navigationRef';

const REFUSAL = buildErrorResponse(402, 'analytics_locked');

const { useGetInsightQuery } = api.injectEndpoints({
  endpoints: build => ({
    getInsight: build.query({ query: () => ({ url: '/insight' }), providesTags: ['billing'] }),
  }),
});

function InsightScreen() {
  useGetInsightQuery();
  return null;
}

const renderInsight = result =>
  renderScreen(<InsightScreen />, { routes: { 'GET /insight': result } });

async function publishTierChange(server) {
  await act(async () => server.publishUpdate({ topics: ['billing'] }));
  await advanceTime();
}

test('stays on the screen when Premium ends and a refetch is refused', async () => {
  const { getCurrentRoute, server } = await renderInsight({});
  const refuseRequest = jest.fn(() => REFUSAL);
  server.setRoutes({ 'GET /insight': refuseRequest });

  await publishTierChange(server);

  expect(refuseRequest).toHaveBeenCalled();
  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});

test('does not reopen a Paywall that the rider closed', async () => {
  const { getCurrentRoute, server } = await renderInsight(REFUSAL);
  act(() => navigationRef.goBack());

  await publishTierChange(server);

  expect(getCurrentRoute().name).toBe('ScreenUnderTest');
});
