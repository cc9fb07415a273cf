import { isNull, omitBy } from 'es-toolkit';
import { ApiError } from '../utils/errors.js';
import { runRules } from '../validations/runRules.js';

/** Runs `rules` and adds the sanitized values to `request.input`, from which controllers read them. */
export function parseInput(rules) {
  return async (request, _response, next) => {
    // Express parses the query string on each access, so the rules read a copy.
    const sources = { params: request.params, query: request.query, body: request.body, file: request.file };
    // Null clears a field in an update. A POST has nothing to clear, so there it means the default.
    if (request.method === 'POST') sources.body = omitBy(request.body ?? {}, isNull);

    const { values, errors } = await runRules(rules, sources);
    if (!errors.isEmpty())
      throw new ApiError('invalid_input', { fields: errors.formatWith((error) => error.msg).mapped() });

    request.input = { ...request.input, ...values };
    next();
  };
}
