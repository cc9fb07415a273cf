import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { isTicketCreatedAction } from '../../api/ticket.api';

/** Calls `onCreated(ticket)` for each ticket that is created on this phone. */
export function useCreatedTicketListener(onCreated) {
  const dispatch = useDispatch();
  const handleCreated = useEffectEvent(onCreated);

  useEffect(
    () =>
      dispatch(
        addListener({ matcher: isTicketCreatedAction, effect: ({ payload }) => handleCreated(payload) }),
      ),
    [dispatch],
  );
}
