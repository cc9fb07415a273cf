import { query } from 'express-validator';

// No value is rejected here, because a person with a damaged link needs a page and not a JSON error.
export const unsubscribeRules = [query('token').customSanitizer(String)];
