import { LINK_PAGE_PATH } from '@kwitek/common';
import express from 'express';
import helmet from 'helmet';
import { getEnvironment } from './config/environment.js';
import { getHealth } from './controllers/health.controller.js';
import { getLinkPage } from './controllers/linkPage.controller.js';
import { UNSUBSCRIBE_PATH } from './domain/unsubscribeToken.js';
import { requireSession } from './middleware/auth.middleware.js';
import { applyAddressQuota, applyPanelQuota } from './middleware/connectionQuota.middleware.js';
import { rejectUnknownRoute, sendErrorResponse } from './middleware/error.middleware.js';
import { createRequestLogger } from './middleware/log.middleware.js';
import { createAddressRateLimit, createUserRateLimit } from './middleware/rateLimit.middleware.js';
import { LINK_PAGE_SCRIPT_SOURCE } from './pages/linkPage.js';
import { authenticatedRouters, publicRouters } from './routes/index.js';
import unsubscribeRouter from './routes/unsubscribe.routes.js';

const MAX_JSON_BODY_SIZE = '256kb';

/** Keeps responses out of the phone's HTTP cache, which signing out does not clear. The app keeps the ETags. */
function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp({ middleware, requestLogStream }) {
  const app = express();
  app.set('trust proxy', getEnvironment().TRUST_PROXY ?? false);

  if (requestLogStream) app.use(createRequestLogger(requestLogStream));
  if (middleware) app.use(middleware);
  app.use(helmet(), disableCaching);
  app.get('/health', getHealth);
  app.get(
    LINK_PAGE_PATH,
    helmet.contentSecurityPolicy({ directives: { scriptSrc: [LINK_PAGE_SCRIPT_SOURCE] } }),
    getLinkPage,
  );
  app.use(UNSUBSCRIBE_PATH, createAddressRateLimit(), applyAddressQuota);
  app.use(unsubscribeRouter);

  app.use('/auth', createAddressRateLimit());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use('/auth', applyAddressQuota);
  app.use(publicRouters);
  app.use(requireSession, createUserRateLimit(), applyPanelQuota, authenticatedRouters);

  app.use(rejectUnknownRoute, sendErrorResponse);
  return app;
}
