import { isNull, isUndefined, omitBy } from 'es-toolkit';
import { matchedData, validationResult } from 'express-validator';
import { ApiError } from '../utils/errors.js';

/** Runs `rules` and adds the sanitized values to `request.input`, the only input that controllers read. */
export function parseInput(rules) {
  return async (request, _response, next) => {
    // Express parses the query string on each access, so the rules read a copy.
    const sources = { params: request.params, query: request.query, body: request.body, file: request.file };
    // Null clears a field in an update. A POST has nothing to clear, so there it means the default.
    if (request.method === 'POST') sources.body = omitBy(request.body ?? {}, isNull);

    for (const rule of rules) await rule.run(sources);

    const validationErrors = validationResult(sources);
    if (!validationErrors.isEmpty()) {
      throw new ApiError('invalid_input', {
        fields: validationErrors.formatWith((error) => error.msg).mapped(),
      });
    }

    // Without `includeOptionals`, a null that clears a field would be dropped.
    const values = omitBy(matchedData(sources, { includeOptionals: true }), isUndefined);
    request.input = { ...request.input, ...values };
    next();
  };
}
