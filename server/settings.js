import {availableParallelism, hostname} from 'node:os';
import * as yup from 'yup';

const address = (...protocols) =>
  yup
    .string()
    .test(
      'address',
      `\${path} must be an address that starts with ${protocols.map(name => `${name}://`).join(' or ')}`,
      value =>
        value === undefined ||
        protocols.some(name => value.startsWith(`${name}://`)),
    );

const count = (min, max) =>
  yup
    .number()
    .typeError('${path} must be a number')
    .integer()
    .min(min)
    .max(max);

const jsonObject = () =>
  yup.object().json().typeError('${path} must be a JSON object').default({});

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

// These two reject at start-up what would fail at the first SMS, possibly with the secret in its error message.
function isFetchableUrl(url) {
  try {
    return url === undefined || Boolean(new Request(url));
  } catch {
    return false;
  }
}

function areValidHeaders(headers) {
  try {
    return Boolean(new Headers(headers));
  } catch {
    return false;
  }
}

// PostgreSQL needs more CPU than the server does, and often shares its machine.
const DEFAULT_PROCESS_COUNT = Math.min(
  Math.max(Math.floor(availableParallelism() / 2), 2),
  4,
);

const ENVIRONMENT = yup.object({
  DATABASE_URL: address('postgres', 'postgresql').required(
    'DATABASE_URL must give the address of the PostgreSQL database',
  ),
  DATABASE_CONNECTIONS: count(4, 200).default(10),
  HOST: yup.string().default('127.0.0.1'),
  PORT: count(0, 65535).default(4000),
  PROCESSES: count(1, 64).default(DEFAULT_PROCESS_COUNT),
  TRUSTED_PROXIES: yup.string(),
  TIME_ZONE: yup
    .string()
    .default('Asia/Kolkata')
    .test(
      'zone',
      '${path} must be a time zone such as Asia/Kolkata',
      isTimeZone,
    ),
  LOG_LEVEL: yup
    .string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  GOVERNMENT_NAME: yup.string().trim().max(200).default('Government of India'),
  EVENT_COVER_MONTHS: count(1, 120).default(18),
  SMS_GATEWAY_URL: address('http', 'https').test(
    'fetchable',
    '${path} must be a valid URL with no user name or password: put credentials in SMS_GATEWAY_HEADERS or SMS_GATEWAY_FIELDS',
    isFetchableUrl,
  ),
  SMS_GATEWAY_METHOD: yup
    .string()
    .uppercase()
    .oneOf(['POST', 'PUT', 'GET'])
    .default('POST'),
  SMS_GATEWAY_FORMAT: yup.string().oneOf(['json', 'form']).default('json'),
  SMS_GATEWAY_HEADERS: jsonObject().test(
    'headers',
    '${path} must hold valid HTTP header names and values',
    areValidHeaders,
  ),
  SMS_GATEWAY_FIELDS: jsonObject(),
  SMS_GATEWAY_TO_FIELD: yup.string().default('to'),
  SMS_GATEWAY_TEXT_FIELD: yup.string().default('text'),
  SMS_GATEWAY_TO_PREFIX: yup.string().default(''),
  SMTP_URL: address('smtp', 'smtps').test(
    'readable',
    '${path} must be a valid address, with any #, / or ? in its password percent-encoded',
    value => value === undefined || URL.canParse(value),
  ),
  MAIL_FROM: yup.string().default(`Sevabahi <no-reply@${hostname()}>`),
});

export const SETTING_NAMES = Object.keys(ENVIRONMENT.fields);

export class SettingsError extends Error {}

const toCamelCase = name =>
  name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Checks the environment, and gives each setting in camel case: `DATABASE_URL` as `databaseUrl`. */
export function readSettings(environment) {
  const given = SETTING_NAMES.map(name => [
    name,
    environment[name] || undefined,
  ]);
  try {
    const checked = ENVIRONMENT.validateSync(Object.fromEntries(given), {
      abortEarly: false,
    });
    return Object.fromEntries(
      Object.entries(checked).map(([name, value]) => [
        toCamelCase(name),
        value,
      ]),
    );
  } catch (error) {
    throw new SettingsError(error.errors.join('\n'));
  }
}
