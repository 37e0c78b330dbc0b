import { api } from './api';
import {
  zCalendarResponse,
  zEventResponse,
  zItemListEventResponse,
  zItemListOverrideResponse,
  zItemListPlanResponse,
  zItemListUnavailablePeriodResponse,
  zItemListWorkoutAlternative,
  zPlanOverview,
  zPlanResponse,
  zWorkoutResponse,
} from './generated/schemas';

function definePlanQuery(responseSchema, query) {
  return { query, responseSchema, providesTags: ['plan'] };
}

export const {
  useCreatePlanMutation,
  useDismissNextGoalPromptMutation,
  useGetCalendarQuery,
  useGetEventQuery,
  useGetPlanOverviewQuery,
  useGetWorkoutQuery,
  useListAlternativesQuery,
  useListEventsQuery,
  useListOverridesQuery,
  useListPlansQuery,
  useListUnavailablePeriodsQuery,
  useSetCompletionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getPlanOverview: build.query(definePlanQuery(zPlanOverview, () => ({ url: '/plan-overview' }))),
    // Without `range`, the cached result still applies on a later day without a connection.
    getCalendar: build.query(
      definePlanQuery(zCalendarResponse, range => ({ url: '/calendar', params: range })),
    ),
    getWorkout: build.query(definePlanQuery(zWorkoutResponse, id => ({ url: `/workouts/${id}` }))),
    listAlternatives: build.query(
      definePlanQuery(zItemListWorkoutAlternative, id => ({ url: `/workouts/${id}/alternatives` })),
    ),
    getEvent: build.query(definePlanQuery(zEventResponse, id => ({ url: `/events/${id}` }))),
    listEvents: build.query(definePlanQuery(zItemListEventResponse, () => ({ url: '/events' }))),
    listPlans: build.query(definePlanQuery(zItemListPlanResponse, () => ({ url: '/plans' }))),
    listOverrides: build.query(
      definePlanQuery(zItemListOverrideResponse, () => ({ url: '/availability/overrides' })),
    ),
    listUnavailablePeriods: build.query(
      definePlanQuery(zItemListUnavailablePeriodResponse, () => ({ url: '/unavailable-periods' })),
    ),

    createPlan: build.mutation({
      query: body => ({ method: 'POST', url: '/plans', body }),
      responseSchema: zPlanResponse,
      invalidatesTags: ['plan', 'fitness'],
    }),
    dismissNextGoalPrompt: build.mutation({
      query: planId => ({ method: 'DELETE', url: `/plans/${planId}/next-goal-prompt` }),
      invalidatesTags: ['plan'],
    }),
    setCompletion: build.mutation({
      query: ({ workoutId, isDone }) => ({
        method: isDone ? 'PUT' : 'DELETE',
        url: `/workouts/${workoutId}/completion`,
      }),
      responseSchema: zWorkoutResponse,
      invalidatesTags: ['plan'],
    }),
  }),
});
