import { pick } from 'es-toolkit';
import { meetingsChanged } from '../store/appEvents';
import { accountReceived, selectAccount, selectToken, userPatched } from '../store/auth/session.slice';
import { api } from './baseApi';
import { dispatchMeetingsChanged, patchCache, patchOptimistically } from './cacheUpdates';
import { getChangedTags } from './changedTags';
import { createQueryHook } from './queryHooks';

const patchSettings = patchOptimistically((changes) =>
  patchCache('getNotificationSettings', (settings) => Object.assign(settings, changes)),
);

// The session slice holds the account, so that a lost cache does not sign the user out.
async function storeAccount(_argument, { dispatch, getState, queryFulfilled }) {
  const token = selectToken(getState());
  const response = await queryFulfilled.catch(() => null);
  if (response) dispatch(accountReceived({ token, account: response.data }));
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
      onQueryStarted: storeAccount,
    }),
    requestEmailCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/me/email/request', data }),
    }),
    confirmEmail: build.mutation({
      query: (data) => ({ method: 'POST', url: '/me/email/confirm', data }),
      invalidatesTags: ['Account', 'Member'],
      onQueryStarted: storeAccount,
    }),
    updateAccount: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/me', data: changes }),
      invalidatesTags: (account) => (account ? getChangedTags({ resource: 'account' }) : []),
      async onQueryStarted(changes, { dispatch, getState, queryFulfilled }) {
        const token = selectToken(getState());
        const previousValues = pick(selectAccount(getState()).user, Object.keys(changes));
        dispatch(userPatched({ token, changes }));
        try {
          await queryFulfilled;
          dispatch(meetingsChanged());
        } catch {
          dispatch(userPatched({ token, changes: previousValues }));
        }
      },
    }),
    getNotificationSettings: build.query({
      query: () => ({ url: '/me/notification-settings' }),
      providesTags: ['NotificationSettings'],
    }),
    updateNotificationSettings: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: '/me/notification-settings', data: changes }),
      invalidatesTags: ['NotificationSettings'],
      onQueryStarted(changes, lifecycleApi) {
        patchSettings(changes, lifecycleApi);
        // Muted meetings have no local reminders.
        dispatchMeetingsChanged(changes, lifecycleApi);
      },
    }),
  }),
});

export const useGetAccountQuery = createQueryHook(accountApi.endpoints.getAccount);
export const useGetNotificationSettingsQuery = createQueryHook(accountApi.endpoints.getNotificationSettings);
export const {
  useLazyGetAccountQuery,
  useRequestEmailCodeMutation,
  useConfirmEmailMutation,
  useUpdateAccountMutation,
  useUpdateNotificationSettingsMutation,
} = accountApi;
