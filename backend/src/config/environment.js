import path from 'node:path';
import dotenv from 'dotenv';
import { cleanEnv, EnvError, host, makeValidator } from 'envalid';
import { once } from 'es-toolkit';
import proxyAddress from 'proxy-addr';

const MIN_JWT_SECRET_LENGTH = 32;
const MAX_PORT = 65535;

function createValidator(isValid, parseValue = String) {
  return makeValidator((value) => {
    if (!isValid(value)) throw new EnvError();
    return parseValue(value);
  });
}

function createUrlValidator(protocols) {
  return createValidator(
    (value) => URL.canParse(value) && protocols.some((protocol) => value.startsWith(`${protocol}://`)),
  );
}

function createIntegerValidator(min, max = Infinity) {
  return createValidator(
    (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max,
    Number,
  );
}

const validatePositiveInteger = createIntegerValidator(1);
const validateStoreUrl = createUrlValidator(['https']);
// Links append a path and a fragment to it.
const validatePublicUrl = createValidator(
  (value) => URL.canParse(value) && /^https?:\/\/[^\s?#]+$/.test(value),
);

const validateTrustProxy = makeValidator((value) =>
  /^\d+$/.test(value) ? Number(value) : proxyAddress.compile(value.split(/\s*,\s*/)),
);

const DATABASE_SETTINGS = {
  DATABASE_URL: createUrlValidator(['postgres', 'postgresql'])({ desc: 'a postgres:// URL' }),
};

const SERVER_SETTINGS = {
  ...DATABASE_SETTINGS,
  JWT_SECRET: createValidator((value) => value.length >= MIN_JWT_SECRET_LENGTH)({
    desc: `a string of at least ${MIN_JWT_SECRET_LENGTH} characters`,
  }),
  SMTP_URL: createUrlValidator(['smtp', 'smtps'])({ desc: 'an smtp:// or smtps:// URL' }),
  MAIL_FROM: createValidator((value) => value.includes('@'))({ desc: 'an e-mail address' }),
  PUBLIC_URL: validatePublicUrl({ desc: 'an http:// or https:// URL without a query or fragment' }),
  APP_STORE_URL: validateStoreUrl({ desc: 'an https:// URL', default: undefined }),
  PLAY_STORE_URL: validateStoreUrl({ desc: 'an https:// URL', default: undefined }),
  MEDIA_DIRECTORY: createValidator(Boolean, path.resolve)({ desc: 'a directory path' }),
  PORT: createIntegerValidator(0, MAX_PORT)({ desc: `an integer from 0 to ${MAX_PORT}`, default: 4000 }),
  HOST: host({ desc: 'a host name or an IP address', default: undefined }),
  WEB_CONCURRENCY: validatePositiveInteger({ desc: 'a positive integer', default: 1 }),
  TRUST_PROXY: validateTrustProxy({ desc: 'a proxy count or a list of proxy addresses', default: undefined }),
  AUTH_RATE_LIMIT: validatePositiveInteger({ desc: 'a positive integer', default: 150 }),
  API_RATE_LIMIT: validatePositiveInteger({ desc: 'a positive integer', default: 1200 }),
};

function readEnvironment(settings) {
  dotenv.config({ quiet: true });

  return cleanEnv(process.env, settings, {
    // The message omits the received value, which may be a secret.
    reporter: ({ errors }) => {
      const messages = Object.keys(errors).map((name) => `${name} must be set to ${settings[name].desc}`);
      if (messages.length > 0) throw new Error(messages.join('; '));
    },
  });
}

// Both are read on first use, so that dev and test entry points can fill `process.env` beforehand.
export const getEnvironment = once(() => readEnvironment(SERVER_SETTINGS));
export const getDatabaseUrl = once(() => readEnvironment(DATABASE_SETTINGS).DATABASE_URL);
