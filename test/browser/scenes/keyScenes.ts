import {
  addFault,
  addServer,
  fillField,
  goOffline,
  OPEN_EMPTY_SERVER,
  OPEN_FRANKFURT,
  openPreview,
  pressButton,
  pressRow,
  pressSettingRow,
  selectOption,
  setFault,
  stallRequests,
  updateFirstServer,
} from './steps';

const OPEN_ADD_KEY = [
  ...OPEN_FRANKFURT,
  pressButton('addKey.action'),
  fillField('addKey.name', 'Kitchen tablet'),
];
const OPEN_KEY = [...OPEN_FRANKFURT, pressRow('Work phone')];
const OPEN_LIMIT_EDITOR = [...OPEN_KEY, pressSettingRow('limit.title')];
const SELECT_KEYS = [
  ...OPEN_FRANKFURT,
  pressButton('selection.start'),
  ...['Living room TV', 'Game console'].map(
    name => app => app.page.getByRole('checkbox', { name }).click(),
  ),
];

export const KEY_SCENES = {
  keys: OPEN_FRANKFURT,
  'keys-empty': OPEN_EMPTY_SERVER,
  'keys-large': [openPreview('large'), pressRow('Campus')],
  'keys-unlimited': [openPreview(), pressRow('Amsterdam')],
  'keys-blocked-by-default': [
    openPreview(),
    updateFirstServer({ defaultLimitBytes: 0 }),
    pressRow('Frankfurt'),
  ],
  'keys-first-load': [openPreview('fresh'), stallRequests(/access-keys/), addServer('Frankfurt')],
  'keys-usage-loading': [openPreview('fresh'), stallRequests(/metrics/), addServer('Frankfurt')],
  'keys-usage-unknown': [openPreview('fresh'), setFault('metricsError'), addServer('Frankfurt')],
  'keys-offline': [...OPEN_FRANKFURT, goOffline],
  'keys-unreachable': [openPreview(), pressRow('Helsinki')],
  'keys-unreachable-uncached': [
    openPreview('fresh'),
    addFault({ pattern: /access-keys|metrics/, errorCode: 'NETWORK' }),
    addServer('Frankfurt'),
  ],
  'keys-pin-failure': [openPreview(), setFault('changedCertificate'), pressRow('Frankfurt')],
  'keys-no-results': [...OPEN_FRANKFURT, app => app.page.getByRole('searchbox').fill('printer')],
  'keys-sort-menu': [...OPEN_FRANKFURT, pressButton('keys.sort')],
  'add-key': OPEN_ADD_KEY,
  'add-key-invalid-limit': [
    ...OPEN_ADD_KEY,
    selectOption('addKey.customLimit'),
    fillField('limit.amount', '1,000'),
    pressButton('addKey.submit'),
  ],
  'add-key-refused': [...OPEN_ADD_KEY, setFault('refusal'), pressButton('addKey.submit')],
  'add-key-unconfirmed': [...OPEN_ADD_KEY, setFault('unreachable'), pressButton('addKey.submit')],
  'add-key-discard': [...OPEN_ADD_KEY, app => app.page.mouse.click(160, 60)],
  selection: SELECT_KEYS,
  'selection-limit': [...SELECT_KEYS, pressButton('selection.action.setLimit')],
  'selection-delete': [...SELECT_KEYS, pressButton('selection.action.delete')],
  'selection-progress': [
    ...SELECT_KEYS,
    stallRequests(/access-keys\/10/),
    pressButton('selection.action.pause'),
  ],
  'selection-partial-failure': [
    ...SELECT_KEYS,
    addFault({ pattern: /access-keys\/10|GET/, errorCode: 'NETWORK' }),
    pressButton('selection.action.pause'),
  ],
  'key-detail': OPEN_KEY,
  'key-detail-offline': [...OPEN_KEY, goOffline, pressButton('keyDetail.showAccessUrl')],
  'key-detail-near-limit': [...OPEN_FRANKFURT, pressRow('Living room TV')],
  'key-detail-over-limit': [...OPEN_FRANKFURT, pressRow('Game console')],
  'key-detail-paused': [...OPEN_KEY, app => app.page.getByRole('switch').click()],
  'key-detail-unlimited': [
    ...OPEN_EMPTY_SERVER,
    pressButton('addKey.action'),
    pressButton('addKey.submit'),
  ],
  'key-rename': [...OPEN_KEY, pressButton('keyDetail.rename')],
  'key-qr-code': [...OPEN_KEY, pressButton('keyDetail.qrCode')],
  'key-delete': [...OPEN_KEY, pressButton('keyDetail.delete')],
  'limit-editor': [...OPEN_LIMIT_EDITOR, fillField('limit.amount', '25')],
  'limit-editor-below-usage': [...OPEN_LIMIT_EDITOR, fillField('limit.amount', '10')],
};
