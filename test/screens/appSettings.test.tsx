import {
  advanceTime,
  createFakeServer,
  createPlatform,
  GB,
  getButton,
  getHeading,
  launchApp,
  MINUTE_MS,
  pressButton,
  renderServerList,
  selectOption,
} from '../support';

async function openServerWithSetting(server, optionLabel) {
  await renderServerList(server);
  await pressButton('Settings');
  await selectOption(optionLabel);
  await pressButton(/^(Back|Назад)$/);
  await pressButton('Frankfurt');
}

it.each([
  [['de', 'ru'], 'Серверов пока нет'],
  [['de'], 'No servers yet'],
])('follows the device languages %j', async (languageCodes, expectedTitle) => {
  const platform = createPlatform([]);
  platform.languageCodes = languageCodes;

  await launchApp(platform);

  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

it('applies the language to figures, units and times', async () => {
  const server = createFakeServer({ keys: [{ name: 'Phone', usedBytes: 1.5 * GB }] });

  await openServerWithSetting(server, 'Русский');

  expect(getButton('Phone')).toHaveTextContent(/1,5 ГБ \/ без лимитаБыл активен 2 ч назад/);
});

it('applies binary units', async () => {
  const server = createFakeServer({ keys: [{ name: 'Phone', limitBytes: 2 ** 31 }] });

  await openServerWithSetting(server, /^Binary/);

  expect(getButton('Phone')).toHaveTextContent(/\/ 2 GiB/);
});

it('keeps a key active for a longer activity threshold', async () => {
  const server = createFakeServer({ keys: [{ name: 'Phone', usedBytes: GB, idleForMs: 0 }] });
  await openServerWithSetting(server, '5 min');

  await advanceTime(4 * MINUTE_MS);

  expect(getButton('Phone')).toHaveTextContent(/Active now/);
});
