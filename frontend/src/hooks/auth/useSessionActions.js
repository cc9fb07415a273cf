import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { createPanel } from '../../services/auth/panel.thunks';
import {
  changePassword,
  resumePasswordChange,
  resumePasswordReset,
  resumeSignUp,
} from '../../services/auth/password.thunks';
import {
  acceptInvite,
  deleteAccount,
  deleteAccountWithoutPanel,
  leavePanel,
  signIn,
  signOut,
  signUp,
  switchPanel,
} from '../../services/auth/session.thunks';

const SESSION_THUNKS = {
  changePassword,
  resumePasswordChange,
  resumePasswordReset,
  resumeSignUp,
  acceptInvite,
  createPanel,
  deleteAccount,
  deleteAccountWithoutPanel,
  leavePanel,
  signIn,
  signOut,
  signUp,
  switchPanel,
};

/** Each action returns a promise that rejects with an API error. */
export function useSessionActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(SESSION_THUNKS, dispatch), [dispatch]);
}
