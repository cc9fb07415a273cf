export const proposals = [
  {
    at: '-95m',
    by: 'anna',
    title: 'Prices for the spring season',
    project: 'Website',
    ticket: 'Replace the price list',
    starts: ['+1d 10:30', '+2d 14:30'],
    durationMinutes: 30,
  },
  { at: '-50m', by: 'marek', meeting: 'Photo day at the lodge', starts: ['+9d 09:00', '+10d 09:00'] },
];
