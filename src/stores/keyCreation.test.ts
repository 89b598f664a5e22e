import {
  addFakeKey,
  createFakeServer,
  createLoadedStore,
  FAULTS,
  getWriteRequests,
} from '../../test/support/servers';
import { createKey, retryCreateKey } from './keyCreation';

const DRAFT = { name: 'Tablet', limitBytes: 5000 };

let server, store, serverId;

beforeEach(async () => {
  server = createFakeServer();
  ({ store, serverId } = await createLoadedStore(server));
});

it('sends the name and the limit separately to a server before 1.8', async () => {
  server.addFault(FAULTS.oldVersion);

  await createKey(store, serverId, DRAFT);

  expect(server.state.keys).toMatchObject([DRAFT]);
});

describe('when the response is lost', () => {
  it('takes the new key with the requested name as the result', async () => {
    addFakeKey(server.state, { name: 'Created elsewhere' });
    server.addFaultOnce(FAULTS.lostResponse);

    const outcome = await createKey(store, serverId, DRAFT);

    expect(outcome).toEqual({ kind: 'created', keyId: '1', followUpError: null });
  });

  it('reloads once and sends no second POST', async () => {
    server.addFaultOnce(FAULTS.lostResponse);

    await createKey(store, serverId, DRAFT);

    expect(server.requestLines).toEqual(['POST access-keys', 'GET access-keys']);
  });

  it('completes the unnamed key of a server before 1.8', async () => {
    server.addFaultOnce({ ...FAULTS.lostResponse, ...FAULTS.oldVersion });

    await createKey(store, serverId, DRAFT);

    expect(server.state.keys).toMatchObject([DRAFT]);
  });
});

it('allows another submit when the request never arrived', async () => {
  server.addFaultOnce(FAULTS.unreachable);

  expect(await createKey(store, serverId, DRAFT)).toEqual({
    kind: 'failed',
    error: { kind: 'network' },
  });
});

describe('a retry', () => {
  let attempt;

  beforeEach(async () => {
    server.addFault(FAULTS.unreachable);
    ({ attempt } = await createKey(store, serverId, DRAFT));
    server.requestLines = [];
  });

  it('sends no POST while the reload fails', async () => {
    await retryCreateKey(store, serverId, DRAFT, attempt);

    expect(getWriteRequests(server)).toEqual([]);
  });

  it('sends the POST once a reload shows no new key', async () => {
    server.clearFaults();

    await retryCreateKey(store, serverId, DRAFT, attempt);

    expect(server.requestLines).toEqual(['GET access-keys', 'POST access-keys']);
  });
});
