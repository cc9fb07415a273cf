const tickets = [
  {
    at: '-6d 13:20',
    by: 'anna',
    title: 'Offline maps for every trail',
    category: 'idea',
    priority: 'high',
    description: 'There is no signal above the tree line, so guests should download the map at breakfast.',
    assignee: 'marek',
    due: '+6d 17:00',
    activity: [
      { at: '-5d 09:10', by: 'marek', status: 'in_progress' },
      {
        at: '-1d 11:45',
        by: 'marek',
        text: 'A first look. One trail takes about 12 MB.',
        photos: ['trailListScreen', 'mapScreen'],
      },
      { at: '-1d 13:05', by: 'anna', text: 'Very clear. Could the shelters have their own icon?' },
    ],
  },
  {
    at: '-4d 16:00',
    by: 'olga',
    title: 'Prepare the store screenshots',
    category: 'change',
    assignee: 'olga',
    due: '+3d 12:00',
  },
  {
    at: '-2d 08:50',
    by: 'anna',
    title: 'Show the avalanche warning level',
    category: 'idea',
    priority: 'high',
    description: 'The mountain rescue service publishes it every morning.',
  },
  {
    at: '-140m',
    by: 'tomasz',
    title: 'The sixth stamp is not counted',
    category: 'bug',
    priority: 'high',
    description: 'A guest scanned six summits, but her card still shows five.',
    photos: ['stampScreen'],
  },
];

export const mobileApp = {
  name: 'Mobile app',
  workspace: 'Clients',
  cover: 'appCover',
  clients: ['anna', 'tomasz'],
  tickets,
  doneTickets: [
    ['Sort trails by walking time', 'idea'],
    ['The elevation chart is upside down', 'bug'],
    ['Use the lodge logo as the app icon', 'change'],
  ],
  goals: [
    { title: 'Beta for twenty guests', deadline: '+7d 09:00' },
    { title: 'Submit to both stores', deadline: '+17d 16:00' },
  ],
  releases: [
    {
      at: '-3d 16:40',
      title: 'Prototype 2',
      note: 'The trail list, the map and the stamp card.',
      files: [
        { name: 'Trail map.jpg', image: 'mapScreen' },
        { name: 'Stamp card.jpg', image: 'stampScreen' },
      ],
      links: ['https://prototype.northline.example/trails'],
      downloads: [{ at: '-2d 07:55', by: 'tomasz', fileName: 'Stamp card.jpg' }],
    },
  ],
  messages: [
    { at: '-3d 17:05', by: 'tomasz', text: 'How many stamps should earn a coffee? I was thinking of ten.' },
    { at: '-3d 17:18', by: 'anna', text: 'Most guests stay a week. Eight is more realistic.' },
    { at: '-3d 17:21', by: 'tomasz', text: 'Eight it is.' },
  ],
};
