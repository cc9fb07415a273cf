/** The icon and theme colour name of each calendar item type, in the order that a day shows its marks. */
export const CALENDAR_APPEARANCE = {
  meeting: { icon: 'people', color: 'accent' },
  ticket: { icon: 'ticket', color: 'info' },
  goal: { icon: 'flag', color: 'violet' },
};
