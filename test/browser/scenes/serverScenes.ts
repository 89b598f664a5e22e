import {
  addServer,
  fillField,
  goOffline,
  OPEN_FRANKFURT,
  openPreview,
  pressButton,
  pressRow,
  pressSettingRow,
  selectTab,
  waitForText,
} from './steps';

const OPEN_ADD_SERVER = [openPreview('fresh'), pressButton('addServer.title')];
const OPEN_SERVER_SETTINGS = [...OPEN_FRANKFURT, selectTab('settingsTabFull')];

const swipeAmsterdamRow = app =>
  app.dragElement(app.page.getByRole('button', { name: 'Amsterdam' }), { x: -130 });

export const SERVER_SCENES = {
  'first-launch': [openPreview('fresh')],
  'server-list': [openPreview(), waitForText('status.unreachable')],
  'server-list-swiped': [openPreview(), swipeAmsterdamRow],
  'server-list-offline': [openPreview(), goOffline],
  'server-remove': [openPreview(), swipeAmsterdamRow, pressButton('common.remove')],
  'server-switcher': [...OPEN_FRANKFURT, pressRow('Frankfurt')],
  'add-server-help': [...OPEN_ADD_SERVER, pressButton('addServer.helpTitle')],
  'add-server-pasted': [
    openPreview('fresh'),
    async app => app.pasteConfiguration(await app.getConfiguration('Frankfurt')),
  ],
  'add-server-invalid': [...OPEN_ADD_SERVER, fillField('addServer.configuration', 'hello')],
  'add-server-unreachable': [openPreview('fresh'), addServer('Helsinki')],
  'add-server-duplicate': [openPreview(), addServer('Frankfurt')],
  'add-server-wrong-pin': [
    openPreview('fresh'),
    addServer('Frankfurt', ({ apiUrl }) => ({ apiUrl, certSha256: 'AB'.repeat(32) })),
  ],
  'add-server-wrong-path': [
    openPreview('fresh'),
    addServer('Frankfurt', ({ apiUrl, certSha256 }) => ({ apiUrl: `${apiUrl}x`, certSha256 })),
  ],
  'server-settings': OPEN_SERVER_SETTINGS,
  'server-settings-offline': [...OPEN_SERVER_SETTINGS, goOffline],
  'server-rename': [...OPEN_SERVER_SETTINGS, pressSettingRow('common.name')],
  'server-default-limit': [
    ...OPEN_SERVER_SETTINGS,
    pressSettingRow('serverSettings.defaultLimit'),
    fillField('limit.amount', '5'),
  ],
  'server-copy-configuration': [
    ...OPEN_SERVER_SETTINGS,
    pressButton('serverSettings.copyConfiguration'),
  ],
  'server-replace-configuration': [
    ...OPEN_SERVER_SETTINGS,
    pressButton('serverSettings.replaceConfiguration'),
  ],
  settings: [openPreview(), pressButton('settings.title')],
  'storage-unavailable': [openPreview('keychain-failure')],
  'storage-reset': [openPreview('keychain-failure'), pressButton('storageError.reset')],
  'error-boundary': [openPreview('render-failure')],
};
