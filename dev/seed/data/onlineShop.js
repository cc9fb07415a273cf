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
      {
        at: '-7d 12:40',
        by: 'olga',
        approval: {
          text: 'Subscriptions, gift subscriptions and a taste quiz.',
          amountMinorUnits: 1480000,
          currency: 'PLN',
        },
      },
      {
        at: '-7d 13:15',
        by: 'tomasz',
        decision: {
          status: 'declined',
          reason: 'Too much for now. Can we start without the quiz and gifts?',
        },
      },
      {
        at: '-7d 13:50',
        by: 'olga',
        approval: {
          text: 'Subscriptions with recurring charges and skipping a month. About 48 hours.',
          amountMinorUnits: 960000,
          currency: 'PLN',
        },
      },
      { at: '-7d 14:10', by: 'tomasz', decision: { status: 'approved' } },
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
      { at: '-1d 09:20', by: 'tomasz', signOff: 'disputed', text: 'It still happens with parcel lockers.' },
    ],
  },
  {
    at: '-5d 11:30',
    by: 'tomasz',
    title: 'Brewing guide on the product pages',
    category: 'idea',
    assignee: 'marek',
    activity: [
      {
        at: '-5d 14:00',
        by: 'marek',
        approval: { text: 'The guide goes under the price, folded by default. It is part of the retainer.' },
      },
      { at: '-5d 15:10', by: 'tomasz', decision: { status: 'approved' } },
      { at: '-4d 13:45', by: 'marek', status: 'done' },
      { at: '-4d 16:05', by: 'tomasz', signOff: 'accepted' },
    ],
  },
  {
    at: '-2d 09:35',
    by: 'tomasz',
    title: 'Gift cards',
    category: 'idea',
    description: 'Three values, sent by e-mail.',
    assignee: 'marek',
    activity: [
      {
        at: '-1d 11:00',
        by: 'marek',
        approval: { text: 'Gift cards with their own checkout.', amountMinorUnits: 420000, currency: 'PLN' },
      },
      { at: '-1d 16:05', by: 'olga', decision: { status: 'withdrawn' } },
      {
        at: '-1d 16:10',
        by: 'olga',
        approval: {
          text: 'Gift cards as discount codes, with a printable PDF. About 12 hours.',
          amountMinorUnits: 240000,
          currency: 'PLN',
        },
      },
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
