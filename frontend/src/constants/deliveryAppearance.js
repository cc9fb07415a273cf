/** The icon and colour of each state of a text that has not reached the server. */
export const DELIVERY_APPEARANCE = {
  draft: { icon: 'create-outline', color: 'textMuted' },
  pending: { icon: 'time-outline', color: 'textMuted' },
  failed: { icon: 'alert-circle', color: 'danger' },
};
