// The routes that issue or revoke a token are called from services/auth/session.thunks.js.
import { api } from './baseApi';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestPasswordReset: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/reset/request', data }),
    }),
    confirmPasswordReset: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/reset/confirm', data }),
    }),
  }),
});

export const { useRequestPasswordResetMutation, useConfirmPasswordResetMutation } = authApi;
