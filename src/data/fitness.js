import { api } from './api';
import {
  zFitnessResponse,
  zItemListPersonalBestResponse,
  zItemListWeeklyTotals,
  zPowerAnalytics,
  zRideAnalytics,
} from './generated/schemas';

export const {
  useGetFitnessQuery,
  useGetPowerAnalyticsQuery,
  useGetRideAnalyticsQuery,
  useListPersonalBestsQuery,
  useListWeeklyTotalsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getFitness: build.query({
      query: () => ({ url: '/fitness' }),
      responseSchema: zFitnessResponse,
      // The forecast follows the plan, and both windows follow the tier.
      providesTags: ['fitness', 'plan', 'me'],
    }),
    listPersonalBests: build.query({
      query: () => ({ url: '/personal-bests' }),
      responseSchema: zItemListPersonalBestResponse,
      providesTags: ['rides'],
    }),
    listWeeklyTotals: build.query({
      query: () => ({ url: '/weekly-totals' }),
      responseSchema: zItemListWeeklyTotals,
      providesTags: ['rides'],
    }),
    getPowerAnalytics: build.query({
      query: () => ({ url: '/analytics' }),
      responseSchema: zPowerAnalytics,
      providesTags: ['rides', 'me'],
    }),
    getRideAnalytics: build.query({
      query: rideId => ({ url: `/rides/${rideId}/analytics` }),
      responseSchema: zRideAnalytics,
      providesTags: ['rides'],
    }),
  }),
});
