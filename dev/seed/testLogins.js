export const TEST_PASSWORD = 'kwitek-demo';

export const TEST_LOGINS = {
  olga: { email: 'olga@northline.example', name: 'Olga Petrova', role: 'admin' },
  marek: { email: 'marek@northline.example', name: 'Marek Nowak', role: 'team' },
  anna: { email: 'anna@tatralodge.example', name: 'Anna Kowalska', role: 'client' },
  tomasz: { email: 'tomasz@ziarno.example', name: 'Tomasz Wolski', role: 'client' },
};
