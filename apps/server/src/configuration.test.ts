import { expect, it } from 'vitest';

import { parseEnvironment, productionConfigurationSchema } from './configuration';

const requiredVariables = {
  DATABASE_URL: 'postgres://pets@db.example.com/pets',
  PUBLIC_URL: 'https://pets.example.com/',
  MEDIA_DIRECTORY: '/srv/media',
  CODE_HMAC_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Pets <codes@example.com>',
};
const parseVariables = (overrides) =>
  parseEnvironment(productionConfigurationSchema, { ...requiredVariables, ...overrides });

it('defaults to loopback, no trusted proxy and no other origin', () => {
  expect(parseVariables({ PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://pets.example.com',
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: false,
    CORS_ORIGINS: [],
  });
});

it('parses lists', () => {
  expect(
    parseVariables({
      TRUST_PROXY: '10.0.0.0/8, ::1',
      CORS_ORIGINS: 'https://a.example/,http://b.example:81',
    }),
  ).toMatchObject({
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
    CORS_ORIGINS: ['https://a.example', 'http://b.example:81'],
  });
});

it('names every missing variable', () => {
  const expectedMessages = Object.keys(requiredVariables).map((name) => `${name} is required`);
  expect(() => parseEnvironment(productionConfigurationSchema, {})).toThrow(
    expectedMessages.join('; '),
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:secret@host/pets'],
  ['PUBLIC_URL', 'https://example.com/pets'],
  ['CODE_HMAC_KEY', 'secret'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com?requireTLS=false'],
  ['MAIL_FROM', 'Pets'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['TRUST_PROXY', 'yes'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['CORS_ORIGINS', '*'],
])('names %s, and not its value, when it is %s', (name, value) => {
  const parseInvalidVariable = () => parseVariables({ [name]: value });
  expect(parseInvalidVariable).toThrow(`${name} must`);
  expect(parseInvalidVariable).not.toThrow(value);
});
