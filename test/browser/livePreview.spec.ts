import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { test as previewTest } from './previewPage';
import { LIVE_PREVIEW_URL } from './previewUrls';

const test = previewTest.extend({
  ignoreHTTPSErrors: true,
  /** Runs the program of `npm run dev:server`, and provides the configuration that it prints. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  configuration: async ({}, provide) => {
    const server = spawn(process.execPath, [
      '--import=tsx',
      'dev/node/serveFakeServer.ts',
      '--port=0',
    ]);
    for await (const line of createInterface(server.stdout)) {
      if (line.startsWith('{')) {
        await provide(JSON.parse(line));
        server.kill();
      }
    }
  },
});

test('manages a key on an HTTPS server', async ({ app, request, configuration }) => {
  async function getNewestKey() {
    const response = await request.get(`${configuration.apiUrl}/access-keys`);
    return (await response.json()).accessKeys.at(-1);
  }
  await app.open('fresh', LIVE_PREVIEW_URL);
  await app.addServer(configuration);

  await app.addKey('Phone');
  await app.renameKey('Планшет');
  await app.setKeyLimit('2');
  expect(await getNewestKey()).toMatchObject({ name: 'Планшет', dataLimit: { bytes: 2e9 } });

  await app.deleteKey();
  expect((await getNewestKey()).name).toBe('Work phone');
});

test('the relay refuses a request without the origin of the preview', async ({ request }) => {
  const response = await request.post(`${LIVE_PREVIEW_URL}/relay`, { data: [] });

  expect(response.status()).toBe(403);
});
