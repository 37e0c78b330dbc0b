import { api } from './api';
import {
  zFitnessResponse,
  zItemListPersonalBestResponse,
  zItemListWeeklyTotals,
} from './generated/schemas';

export const { useGetFitnessQuery, useListPersonalBestsQuery, useListWeeklyTotalsQuery } =
  api.injectEndpoints({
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
    }),
  });
