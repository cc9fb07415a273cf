/** The icon and, where the value deserves attention, the colour of each value of a ticket's enum fields. */
export const TICKET_APPEARANCE = {
  status: {
    new: { icon: 'ellipse-outline', color: 'info' },
    in_progress: { icon: 'contrast', color: 'accent' },
    unclear: { icon: 'help-circle-outline', color: 'violet' },
    on_hold: { icon: 'pause-circle-outline', color: 'warning' },
    deferred: { icon: 'time-outline', color: 'textMuted' },
    done: { icon: 'checkmark-circle', color: 'success' },
    rejected: { icon: 'close-circle-outline', color: 'danger' },
  },
  priority: {
    low: { icon: 'arrow-down' },
    normal: { icon: 'remove' },
    high: { icon: 'arrow-up', color: 'warning' },
    urgent: { icon: 'flame', color: 'danger' },
  },
  category: {
    bug: { icon: 'bug-outline' },
    idea: { icon: 'bulb-outline' },
    question: { icon: 'help' },
    change: { icon: 'swap-horizontal' },
  },
};
