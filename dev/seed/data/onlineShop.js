const tickets = [
  {
    at: '-8d 10:05',
    by: 'tomasz',
    title: 'Monthly coffee subscription',
    category: 'idea',
    description:
      'Two bags a month, with a different origin each time. Customers should be able to skip a month.',
    assignee: 'olga',
    due: '+9d 16:00',
    activity: [
      {
        at: '-7d 12:30',
        by: 'olga',
        text: 'Your payment provider supports recurring charges, so this takes about two weeks.',
      },
      { at: '-7d 14:10', by: 'tomasz', text: 'Go ahead.' },
      { at: '-6d 09:00', by: 'olga', status: 'in_progress' },
    ],
  },
  {
    at: '-3d 08:15',
    by: 'tomasz',
    title: 'Discount code applies to shipping',
    category: 'bug',
    priority: 'urgent',
    description: 'WELCOME10 also takes ten percent off the courier fee.',
    assignee: 'marek',
    due: '-2d 12:00',
    activity: [
      { at: '-3d 08:50', by: 'marek', status: 'in_progress' },
      { at: '-3d 12:25', by: 'marek', text: 'Fixed. Eleven orders were affected, 16 zł in total.' },
      { at: '-3d 12:26', by: 'marek', status: 'done' },
    ],
  },
  {
    at: '-1d 10:40',
    by: 'tomasz',
    title: 'New packaging on the product pages',
    category: 'change',
    description: 'The new bags ship next week. Please swap the pictures on all four coffees.',
    photos: ['productPhoto', 'shopCover'],
    assignee: 'marek',
    due: '+3d 10:00',
  },
];

export const onlineShop = {
  name: 'Online shop',
  workspace: 'Retainers',
  clients: ['tomasz'],
  tickets,
  doneTickets: [
    ['Let customers choose the grind', 'idea'],
    ['Invoices lack the tax number', 'bug'],
    ['Add parcel lockers to delivery', 'change'],
    ['How do I mark a coffee as sold out?', 'question'],
    ['Show the roast date', 'idea'],
    ['The cart empties after signing in', 'bug'],
  ],
  goals: [{ title: 'Subscriptions go live', deadline: '+10d 12:00' }],
  releases: [{ at: '-6d 14:00', title: 'Parcel lockers', links: ['https://ziarno.example/delivery'] }],
  messages: [
    { at: '-5d 08:30', by: 'tomasz', text: 'A third of the orders already go to parcel lockers.' },
    { at: '-5d 09:04', by: 'olga', text: 'That was quick. Shall we make them the default?' },
  ],
};
