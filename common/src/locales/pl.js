export default {
  ticketStatus: {
    new: 'Nowe',
    in_progress: 'W toku',
    unclear: 'Niejasne',
    on_hold: 'Wstrzymane',
    deferred: 'Odłożone',
    done: 'Gotowe',
    rejected: 'Odrzucone',
  },
  errors: {
    invalid_input: 'Sprawdź wpisane dane i spróbuj ponownie',
    invalid_input_mention: 'Jedna z oznaczonych osób nie ma tu dostępu',
    invalid_input_source_message: 'Wiadomość z czatu została usunięta',
    invalid_credentials: 'Nieprawidłowy e-mail lub hasło',
    wrong_password: 'Nieprawidłowe hasło',
    account_password_required: 'Konto z adresem z zaproszenia już istnieje. Wpisz swoje obecne hasło.',
    unauthenticated: 'Zaloguj się ponownie, aby kontynuować',
    unauthenticated_removed: 'Usunięto Cię z panelu „{{panelName}}”',
    not_allowed: 'Brak uprawnień',
    no_panel: 'To konto nie należy już do żadnego panelu. Użyj kodu zaproszenia albo utwórz własny panel.',
    no_panel_removed:
      'Usunięto Cię z panelu „{{panelName}}” i nie masz żadnego innego. Użyj kodu zaproszenia albo utwórz własny.',
    invite_invalid: 'Ten kod zaproszenia jest nieprawidłowy',
    invite_invalid_unknown:
      'Nie ma zaproszenia z takim kodem. Sprawdź, czy nie ma literówki, albo wklej kod z e-maila.',
    invite_invalid_used:
      'Ten kod został już użyty. Jeśli przez Ciebie, zaloguj się. Jeśli nie, poproś o nowe zaproszenie.',
    invite_invalid_revoked:
      'To zaproszenie cofnięto lub zastąpiono nowym. Poszukaj nowszego e-maila albo poproś o kolejne.',
    invite_invalid_other_address:
      'Ten kod wysłano na inny adres e-mail. Wyloguj się, aby go użyć, albo poproś o zaproszenie na swój adres.',
    invite_expired: 'Zaproszenie wygasło, poproś o nowe',
    reset_code_invalid: 'Kod jest nieprawidłowy lub wygasł',
    reset_code_invalid_attempts: 'Po {{limit}} błędnych próbach ten kod już nie działa. Poproś o nowy.',
    project_limit_reached:
      'Limit aktywnych projektów w Twoim planie to {{limit}}. Zarchiwizuj lub usuń projekt, aby zwolnić miejsce. Plan Pro nie ma tego limitu.',
    staff_limit_reached:
      'Limit osób w zespole w Twoim planie to {{limit}}, wliczając zaproszone. Usuń kogoś lub cofnij zaproszenie, aby zwolnić miejsce. Plan Pro nie ma tego limitu.',
    storage_limit_reached:
      'W tym panelu skończyło się miejsce na pliki ({{limit}} GB). Aby je zwolnić, trzeba usunąć stare wydania lub projekty. Plan Pro daje więcej miejsca.',
    meeting_limit_reached:
      'Limit spotkań jednej osoby to {{limit}}, wliczając nadchodzące i te z ostatnich 30 dni. Odwołaj część z nich lub zmniejsz liczbę powtórzeń.',
    storage_limit_reached_non_admin:
      'W tym panelu brakuje miejsca na pliki ({{limit}} GB). Poproś administratora o zwolnienie miejsca.',
    upload_limit_reached:
      'Niewysłane pliki mogą zajmować najwyżej {{limit}} GB. Wyślij lub usuń część z nich. Porzucone znikają po 7 dniach.',
    not_found: 'Ten element już nie istnieje albo nie masz do niego dostępu',
    edit_conflict: 'Te dane zmieniły się w trakcie edycji',
    project_archived: 'Ten projekt jest w archiwum i można go tylko przeglądać',
    client_outside_project:
      'W zgłoszeniu występuje osoba spoza tego projektu. Najpierw dodaj ją do jego klientów.',
    ticket_exists: 'Z tej wiadomości utworzono już zgłoszenie',
    email_taken: 'Konto z tym adresem e-mail już istnieje',
    already_member: 'Ta osoba jest już w panelu',
    already_owner: 'Masz już własny panel',
    account_has_panel: 'To konto należy do panelu. Zaloguj się i usuń je w ustawieniach.',
    workspace_not_empty: 'Najpierw przenieś lub usuń projekty z tego obszaru',
    last_workspace: 'Potrzebny jest co najmniej jeden obszar roboczy',
    file_too_large: 'Plik może mieć najwyżej {{limit}} MB',
    image_too_large: 'Zdjęcie może mieć najwyżej {{limit}} Mpx',
    request_too_large: 'Za dużo danych do wysłania',
    unsupported_image: 'Wybierz zdjęcie JPEG lub PNG',
    rate_limited: 'Zbyt wiele prób. Spróbuj za chwilę.',
    rate_limited_codes: 'Zbyt wiele próśb o kod. O nowy możesz poprosić za {{retryAfterMinutes}} min.',
    rate_limited_password: 'Zbyt wiele prób z błędnym hasłem. Spróbuj ponownie za {{retryAfterMinutes}} min.',
    rate_limited_sign_in:
      'Zbyt wiele prób z błędnym hasłem. Spróbuj ponownie za {{retryAfterMinutes}} min albo zresetuj hasło.',
    internal_error: 'Coś poszło nie tak. Spróbuj ponownie.',
    service_unavailable: 'Kwitek jest teraz niedostępny. Spróbuj za chwilę.',
  },
  fieldErrors: {
    required: 'Wypełnij to pole',
    invalid: 'Ta wartość jest nieprawidłowa',
    invalid_characters: 'Tekst zawiera znaki, których nie można zapisać',
    too_short: 'Minimalna liczba znaków: {{limit}}',
    too_long: 'Maksymalna liczba znaków: {{limit}}',
    too_many: 'Wybierz najwyżej {{limit}}',
    invalid_email: 'Wpisz prawidłowy adres e-mail',
    invalid_link: 'Wpisz adres strony, np. example.com',
    invalid_date: 'Podaj prawidłową datę i godzinę',
    invalid_time_zone: 'Nieznana strefa czasowa',
    unavailable: 'Ta opcja nie jest już dostępna. Wybierz inną.',
    edit_conflict: 'Ta wartość zmieniła się w międzyczasie',
    name_mismatch: 'Nazwa się nie zgadza',
    assignee_not_staff: 'Wybierz osobę z zespołu',
    attachment_required: 'Dodaj plik lub link',
    end_not_after_start: 'Koniec musi być późniejszy niż początek',
    meeting_too_long: 'Spotkanie może trwać najwyżej {{limit}} dni',
    participant_without_access: 'Klienci mogą brać udział tylko w spotkaniach swoich projektów',
    ticket_outside_project:
      'Zgłoszenie z agendy zostało usunięte lub jest w innym projekcie. Usuń je z agendy, aby zapisać',
    too_many_in_series: 'Jedno z kolejnych spotkań przekroczyłoby limit: {{limit}}',
  },
};
