export default {
  title: 'Osoby',
  settingsLabel: 'Osoby i zaproszenia',
  sections: { team: 'Zespół', clients: 'Klienci', invites: 'Zaproszenia' },
  owner: 'Właściciel',
  you: 'Ty',
  role: 'Rola',
  roles: { client: 'Klient', team: 'Zespół', admin: 'Admin' },
  roleHints: {
    client: 'Widzi tylko wybrane projekty wraz z historią, ale bez notatek wewnętrznych.',
    team: 'Widzi wszystkie projekty, pracuje nad przypisanymi zgłoszeniami i planuje spotkania.',
    admin: 'Zarządza wszystkim: projektami, zgłoszeniami, wydaniami i dostępem.',
  },
  projects: {
    title: 'Projekty',
    none: 'Brak projektów',
    emptyHint: 'Bez projektu klient nic nie zobaczy. Dostęp możesz nadać później.',
  },
  editor: {
    title: 'Dostęp',
    notFound: 'Tej osoby nie ma już w panelu',
    notFoundMessage: 'Odebrano jej dostęp albo usunęła swoje konto.',
  },
  inviteExpiryWarning:
    'Ta osoba miała wgląd w kody zaproszeń, więc otwarte zaproszenia wygasną. Możesz wysłać je ponownie.',
  removal: {
    label: 'Usuń z panelu',
    confirm: 'Usuń',
    title: 'Usunąć tę osobę?',
    message:
      '{{name}} od razu straci dostęp. Komentarze zostaną, a otwarte zgłoszenia przypisane do tej osoby będą bez wykonawcy.',
    successorTitle: 'Kto przejmie pracę?',
    successorHint: 'Wybrana osoba dostanie otwarte zgłoszenia i nadchodzące spotkania.',
    noSuccessor: 'Na razie nikt',
    handoverMessage:
      '{{name}} od razu straci dostęp. Komentarze zostaną. Otwarte zgłoszenia i nadchodzące spotkania przejmie {{successor}}.',
  },
  invite: {
    action: 'Zaproś',
    title: 'Nowe zaproszenie',
    submit: 'Wyślij zaproszenie',
    earlierAccepted:
      'Osoba z adresem {{email}} przyjęła już wcześniejsze zaproszenie i dołączyła do panelu. Jeśli to pomyłka, usuń ją.',
    earlierMerged:
      'Poprzednia próba została połączona z innym zaproszeniem dla {{email}}. Sprawdź je na liście zaproszeń.',
    mail: {
      pending: {
        title: 'Wysyłamy zaproszenie…',
        message: 'Ten kod wysyłamy na adres {{email}}. Możesz też przekazać go samodzielnie.',
      },
      sent: {
        title: 'Zaproszenie wysłane',
        message: 'Ten kod wysyłamy na adres {{email}}. Możesz też przekazać go samodzielnie.',
      },
      failed: {
        title: 'E-mail nie dotarł',
        message:
          'Nie udało się wysłać e-maila na adres {{email}}. Sprawdź adres albo przekaż kod samodzielnie.',
      },
      rate_limited: {
        title: 'Nie wysłano: dzienny limit',
        message:
          'Dzienny limit e-maili z zaproszeniami się wyczerpał. Przekaż kod samodzielnie albo wyślij go ponownie za dobę.',
        message_unconfirmed:
          'Potwierdź swój adres e-mail, aby zwiększyć dzienny limit. Na razie przekaż kod samodzielnie.',
      },
    },
    resent: 'E-mail jest w drodze',
    expiresIn_one: 'wygasa za {{count}}\u00A0dzień',
    expiresIn_few: 'wygasa za {{count}}\u00A0dni',
    expiresIn_many: 'wygasa za {{count}}\u00A0dni',
    expiresIn_other: 'wygasa za {{count}}\u00A0dnia',
    expiresSoon: 'wkrótce wygaśnie',
    singleUse: 'Jednorazowy',
    expired: 'Wygasło',
    share: 'Udostępnij',
    shareText:
      'Dołącz do panelu „{{panel}}” jako {{email}}:\n{{link}}\n\nMożesz też zainstalować aplikację Kwitek, wybrać „Mam kod zaproszenia” i wpisać {{code}}',
    resend: 'Wyślij e-mail ponownie',
    renew: 'Wyślij nowy kod',
    revoke: 'Cofnij zaproszenie',
    revokeTitle: 'Cofnąć zaproszenie?',
    revokeMessage: 'Kod wysłany na adres {{email}} przestanie działać.',
  },
};
