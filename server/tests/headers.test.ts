import { describe, expect } from 'vitest';
import { it } from './support/fixtures.js';
import { createChanges } from './support/records.js';

const ORIGIN = 'https://preview.example.test';

describe('CORS', () => {
  it('lets a listed origin read responses and Retry-After', async ({ startInstance }) => {
    const server = await startInstance({ CORS_ORIGINS: ORIGIN });

    await server.http
      .get('/health')
      .set('Origin', ORIGIN)
      .expect('Access-Control-Allow-Origin', ORIGIN)
      .expect('Access-Control-Expose-Headers', 'Retry-After');
  });

  it('allows no origin by default', async ({ server }) => {
    const response = await server.http.get('/health').set('Origin', ORIGIN);

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('pull response', () => {
  it('is never cached', async ({ device }) => {
    await device.http.get('/sync/pull').expect('Cache-Control', 'no-store');
  });

  it.for(['gzip', 'br'])('is compressed with %s', async (encoding, { device }) => {
    await device.pushChanges(createChanges('Match', 20));

    await device.http
      .get('/sync/pull')
      .set('Accept-Encoding', encoding)
      .expect('Content-Encoding', encoding);
  });
});

describe('an idle connection', () => {
  it("outlasts a proxy's 60-second timeout", async ({ server }) => {
    await server.http
      .get('/health')
      .set('Connection', 'keep-alive')
      .expect('Keep-Alive', 'timeout=65');
  });
});
