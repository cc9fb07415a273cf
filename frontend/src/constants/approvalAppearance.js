export const APPROVAL_APPEARANCE = {
  pending: { icon: 'time-outline', color: 'violet' },
  approved: { icon: 'checkmark-circle', color: 'success' },
  declined: { icon: 'close-circle', color: 'danger' },
  withdrawn: { icon: 'arrow-undo', color: 'textMuted' },
};

export const SIGN_OFF_APPEARANCE = {
  accepted: { icon: 'checkmark-done', color: 'success' },
  disputed: { icon: 'alert-circle', color: 'danger' },
};
