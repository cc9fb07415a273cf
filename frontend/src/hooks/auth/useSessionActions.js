import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import {
  acceptInvite,
  deleteAccount,
  signIn,
  signOut,
  signUp,
  switchPanel,
} from '../../services/auth/session.thunks';

const SESSION_THUNKS = { acceptInvite, deleteAccount, signIn, signOut, signUp, switchPanel };

/** Each action returns a promise that rejects with an API error. */
export function useSessionActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(SESSION_THUNKS, dispatch), [dispatch]);
}
