export const studioRebrand = {
  name: 'Studio rebrand',
  workspace: 'Internal',
  cover: 'brandBoard',
  clients: [],
  tickets: [
    {
      at: '-10d 15:30',
      by: 'olga',
      title: 'Write the Ziarno case study',
      category: 'idea',
      assignee: 'olga',
    },
    {
      at: '-5d 16:45',
      by: 'marek',
      title: 'Our e-mail signature has the old logo',
      category: 'bug',
      priority: 'low',
    },
    {
      at: '-1d 17:20',
      by: 'marek',
      title: 'Order confirmations land in spam',
      category: 'bug',
      activity: [
        {
          at: '-1d 17:35',
          by: 'marek',
          text: 'It happens only to the e-mails that have an invoice attached.',
        },
        {
          at: '-1d 17:40',
          by: 'marek',
          text: 'I filed this in the wrong project. Could you move it to Online shop?',
          isInternal: true,
        },
      ],
    },
  ],
  doneTickets: [['Choose the colour palette', 'change']],
  goals: [{ title: 'Publish the new portfolio', deadline: '+22d 12:00' }],
};

export const summerCampaign = {
  name: 'Summer campaign',
  workspace: 'Clients',
  cover: 'summerBanner',
  clients: ['anna'],
  doneTickets: [
    ['Banner for the guided walks', 'idea'],
    ['Who gets the invoices for printing?', 'question'],
  ],
  releases: [
    {
      at: '-19d 13:00',
      title: 'Final artwork',
      files: [{ name: 'Summer banner.jpg', image: 'summerBanner' }],
      downloads: [{ at: '-19d 15:20', by: 'anna', fileName: 'Summer banner.jpg' }],
    },
  ],
  messages: [{ at: '-16d 10:15', by: 'anna', text: 'Every walk is fully booked. Thank you both!' }],
};
