import morgan from 'morgan';

// The query string is left out, because it can hold a token or users' text.
morgan.token('path', (request) => request.originalUrl.split('?')[0]);

export function createRequestLogger(stream) {
  return morgan(':date[iso] :method :path :status :response-time ms', { stream });
}
