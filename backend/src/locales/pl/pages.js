export default {
  link: {
    title: 'Przejdź do aplikacji',
    description: 'Ten link otwiera się w aplikacji Kwitek na telefonie.',
    button: 'Otwórz aplikację',
    installTitle: 'Nie masz aplikacji?',
    installSteps: 'Zainstaluj ją na telefonie i otwórz ten link jeszcze raz.',
    installStepsWithoutStore:
      'Zapytaj osobę, która Cię zaprosiła, skąd ją pobrać, i otwórz ten link jeszcze raz.',
  },
};
