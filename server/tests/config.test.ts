import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';
import { TEST_ENVIRONMENT } from './support/environment.js';

const environment = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: 'postgres://user:password@database.example.test/rallybook',
  SMTP_URL: 'smtps://user:password@mail.example.test',
};

describe('parseConfig', () => {
  it.for(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_SECRET', 'PORT'])(
    'names a missing or empty %s',
    (name) => {
      expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(
        `${name}: is required`,
      );
      expect(() => parseConfig({ ...environment, [name]: ' ' })).toThrow(`${name}: is required`);
    },
  );

  it.for([
    ['DATABASE_URL', 'mysql://database.example.test/rallybook'],
    ['SMTP_URL', 'mail.example.test'],
    ['MAIL_FROM', 'Rallybook'],
    ['AUTH_SECRET', 'short'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['CORS_ORIGINS', '*'],
    ['TRUST_PROXY', 'true'],
  ] as const)('rejects %s=%s', ([name, value]) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(name);
  });

  it('ignores spaces and trailing slashes in CORS_ORIGINS', () => {
    const config = parseConfig({
      ...environment,
      CORS_ORIGINS: 'https://a.test/, http://b.test:8082,',
    });

    expect(config.CORS_ORIGINS).toEqual(['https://a.test', 'http://b.test:8082']);
  });
});
