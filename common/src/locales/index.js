import en from './en.js';
import pl from './pl.js';
import ru from './ru.js';

/** Texts that both the server and the app show. Each side merges them into its own i18next resources. */
export const SHARED_TRANSLATIONS = { en, pl, ru };
