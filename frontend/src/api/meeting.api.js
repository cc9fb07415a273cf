import { selectUserId } from '../store/auth/session.slice';
import { api } from './baseApi';
import { dispatchMeetingsChanged, patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';
import { createQueryHook } from './queryHooks';

const CHANGED_TAGS = getChangedTags({ resource: 'meeting' });

/** The refetch of a ticket that failed the save lets its row in the form say why. */
function getSavedTags(result, error) {
  const ticketIds = error?.unavailableTicketIds ?? [];
  return [...CHANGED_TAGS, ...ticketIds.map((id) => ({ type: 'Ticket', id }))];
}

function applyAttendance(meeting, userId, { reminderMinutes, ...changes }) {
  Object.assign(meeting.attendance, changes);
  if (reminderMinutes !== undefined) {
    meeting.ownReminderMinutes = reminderMinutes;
    meeting.attendance.reminderMinutes = reminderMinutes ?? meeting.reminderMinutes;
  }
  const participant = meeting.participants.find(({ user }) => user.id === userId);
  if (participant) participant.rsvpStatus = meeting.attendance.rsvpStatus;
}

const patchAttendance = patchOptimistically(({ meetingId, scope, ...changes }, state) =>
  patchCache('getMeeting', (meeting) => applyAttendance(meeting, selectUserId(state), changes), meetingId),
);

const meetingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMeeting: build.query({
      query: (meetingId) => ({ url: `/meetings/${meetingId}` }),
      providesTags: ['Meeting'],
    }),
    listTicketMeetings: build.query({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/meetings`, params: { includeEnded: true } }),
      transformResponse: getResponseItems,
      providesTags: ['Meeting'],
    }),
    listMeetingConflicts: build.query({
      query: ({ participantIds, ...params }) => ({
        url: '/meetings/conflicts',
        params: { ...params, participantIds: participantIds.join(',') },
      }),
      providesTags: ['Meeting'],
    }),
    createMeeting: build.mutation({
      query: (data) => ({ method: 'POST', url: '/meetings', data }),
      invalidatesTags: getSavedTags,
      onQueryStarted: dispatchMeetingsChanged,
    }),
    updateMeeting: build.mutation({
      query: ({ meetingId, scope, ...changes }) => ({
        method: 'PATCH',
        url: `/meetings/${meetingId}`,
        params: { scope },
        data: changes,
      }),
      invalidatesTags: getSavedTags,
      onQueryStarted: dispatchMeetingsChanged,
    }),
    deleteMeeting: build.mutation({
      query: ({ meetingId, scope }) => ({
        method: 'DELETE',
        url: `/meetings/${meetingId}`,
        params: { scope },
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: dispatchMeetingsChanged,
    }),
    updateAttendance: build.mutation({
      query: ({ meetingId, scope, ...changes }) => ({
        method: 'PATCH',
        url: `/meetings/${meetingId}/attendance`,
        params: { scope },
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted(argument, lifecycleApi) {
        patchAttendance(argument, lifecycleApi);
        dispatchMeetingsChanged(argument, lifecycleApi);
      },
    }),
  }),
});

export const useGetMeetingQuery = createQueryHook(meetingApi.endpoints.getMeeting);
export const useListTicketMeetingsQuery = createQueryHook(meetingApi.endpoints.listTicketMeetings);
export const useListMeetingConflictsQuery = createQueryHook(meetingApi.endpoints.listMeetingConflicts);
export const {
  useCreateMeetingMutation,
  useUpdateMeetingMutation,
  useDeleteMeetingMutation,
  useUpdateAttendanceMutation,
} = meetingApi;
