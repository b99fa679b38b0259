import { resolve } from 'node:path';
import { number, object, string } from 'yup';

const LOG_LEVELS = [
  'trace',
  'debug',
  'info',
  'warn',
  'error',
  'fatal',
  'silent',
];

const requiredVariable = string().trim().required('${path} is not set');
const integerVariable = number()
  .typeError('${path} must be an integer')
  .integer()
  .min(0);

function buildUrlVariable(...protocols) {
  return requiredVariable.test(
    'protocol',
    `\${path} must be a URL that starts with ${protocols.join(' or ')}`,
    value => !value || protocols.some(protocol => value.startsWith(protocol)),
  );
}

const environmentSchema = object({
  DATABASE_URL: buildUrlVariable('postgres://', 'postgresql://'),
  PUBLIC_URL: buildUrlVariable('https://', 'http://'),
  SMTP_URL: buildUrlVariable('smtp://', 'smtps://'),
  MAIL_FROM: requiredVariable,
  TRANSLATION_URL: buildUrlVariable('https://', 'http://'),
  MEDIA_DIRECTORY: requiredVariable,
  PORT: integerVariable.max(65535).default(3000),
  HOST: string().default('127.0.0.1'),
  TRANSLATION_API_KEY: string(),
  TRUST_PROXY: integerVariable.default(0),
  LOG_LEVEL: string()
    .oneOf(LOG_LEVELS, '${path} must be one of ${values}')
    .default('info'),
  REDIS_URL: string(),
  EMAIL_DELAY_SECONDS: integerVariable.default(120),
  WRITE_RATE_LIMIT_PER_MINUTE: integerVariable.min(1).default(300),
});

// Throws a yup ValidationError whose `errors` name each missing or invalid variable.
export function readConfig(environment) {
  const entries = Object.keys(environmentSchema.fields).map(name => [
    name,
    environment[name] || undefined,
  ]);
  const variables = environmentSchema.validateSync(
    Object.fromEntries(entries),
    { abortEarly: false },
  );
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    translationUrl: variables.TRANSLATION_URL.replace(/\/+$/, ''),
    translationApiKey: variables.TRANSLATION_API_KEY,
    mediaDirectory: resolve(variables.MEDIA_DIRECTORY),
    port: variables.PORT,
    host: variables.HOST,
    trustedProxyCount: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    redisUrl: variables.REDIS_URL,
    emailDelaySeconds: variables.EMAIL_DELAY_SECONDS,
    writeRateLimitPerMinute: variables.WRITE_RATE_LIMIT_PER_MINUTE,
  };
}

export function readConfigOrExit() {
  try {
    return readConfig(process.env);
  } catch (error) {
    console.error(error.errors.join('\n'));
    process.exit(1);
  }
}
