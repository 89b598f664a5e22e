import {
  addKey,
  addServer,
  createFakeServer,
  createPlatform,
  generateKeys,
  getVisibleTexts,
  launchApp,
  pullToRefresh,
  renderKeysTab,
  selectTab,
} from './support';

async function visitEveryTab(onTab = () => undefined) {
  for (const tabName of ['Activity', 'Statistics', 'Server settings', 'Keys']) {
    await selectTab(tabName);
    onTab();
  }
}

it('sends every request to the configured server with its pin', async () => {
  const server = createFakeServer({ keys: generateKeys(3) });
  const platform = createPlatform([server]);
  const request = jest.spyOn(platform, 'request');
  await launchApp(platform);

  await addServer(server.state);
  await visitEveryTab();
  await addKey('Phone');

  const { apiUrl, certSha256 } = server.state;
  const targets = request.mock.calls.map(
    ([url, , , sha256]) => `${url.slice(0, apiUrl.length + 1)} ${sha256}`,
  );
  expect(new Set(targets)).toEqual(new Set([`${apiUrl}/ ${certSha256}`]));
});

it('uses no network API other than the pinned transport', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: networkApi,
    XMLHttpRequest: networkApi,
    WebSocket: networkApi,
  });

  await renderKeysTab(createFakeServer({ keys: generateKeys(3) }));
  await visitEveryTab();

  expect(networkApi).not.toHaveBeenCalled();
});

it('shows the secret path on no tab, even when error messages repeat it', async () => {
  const server = createFakeServer({ keys: generateKeys(3) });
  await renderKeysTab(server);
  server.addFault({
    response: { status: 400, json: { message: '/Qm4x7Tz0aLk2/server is not valid' } },
  });
  await pullToRefresh();
  const texts = [];

  await visitEveryTab(() => void texts.push(...getVisibleTexts()));

  expect(texts.join()).toContain('Request refused');
  expect(texts.join()).not.toContain('Qm4x7Tz0aLk2');
});
