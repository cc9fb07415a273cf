import { selectUserId } from '../store/auth/session.slice';
import { api } from './baseApi';
import { announceMeetingChange, undoOnFailure } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { getResponseItems } from './lists';

const CHANGED_TAGS = getChangedTags({ resource: 'meeting' });

function patchCachedAttendance({ meetingId, userId, changes }) {
  return api.util.updateQueryData('getMeeting', meetingId, (meeting) => {
    Object.assign(meeting.attendance, changes);
    const participant = meeting.participants.find(({ user }) => user.id === userId);
    if (participant) participant.rsvpStatus = meeting.attendance.rsvpStatus;
  });
}

const meetingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMeeting: build.query({
      query: (meetingId) => ({ url: `/meetings/${meetingId}` }),
      providesTags: ['Meeting'],
    }),
    listTicketMeetings: build.query({
      query: (ticketId) => ({ url: `/tickets/${ticketId}/meetings` }),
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
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: announceMeetingChange,
    }),
    updateMeeting: build.mutation({
      query: ({ meetingId, scope, ...changes }) => ({
        method: 'PATCH',
        url: `/meetings/${meetingId}`,
        params: { scope },
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: announceMeetingChange,
    }),
    deleteMeeting: build.mutation({
      query: ({ meetingId, scope }) => ({
        method: 'DELETE',
        url: `/meetings/${meetingId}`,
        params: { scope },
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted: announceMeetingChange,
    }),
    updateAttendance: build.mutation({
      query: ({ meetingId, scope, ...changes }) => ({
        method: 'PATCH',
        url: `/meetings/${meetingId}/attendance`,
        params: { scope },
        data: changes,
      }),
      invalidatesTags: CHANGED_TAGS,
      onQueryStarted({ meetingId, scope, ...changes }, lifecycleApi) {
        const { dispatch, getState, queryFulfilled } = lifecycleApi;
        const userId = selectUserId(getState());
        undoOnFailure(queryFulfilled, [dispatch(patchCachedAttendance({ meetingId, userId, changes }))]);
        announceMeetingChange(changes, lifecycleApi);
      },
    }),
  }),
});

export const {
  useGetMeetingQuery,
  useListTicketMeetingsQuery,
  useListMeetingConflictsQuery,
  useCreateMeetingMutation,
  useUpdateMeetingMutation,
  useDeleteMeetingMutation,
  useUpdateAttendanceMutation,
} = meetingApi;
