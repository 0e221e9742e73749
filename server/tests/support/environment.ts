export const TEST_ENVIRONMENT = {
  MAIL_FROM: 'Rallybook <sign-in@rallybook.test>',
  AUTH_SECRET: 'test-secret-with-at-least-32-characters',
  LISTEN_HOST: '127.0.0.1',
  PORT: '0',
};
