import { parseArgs } from 'node:util';
import { serializeConfiguration } from '../../src/domain/configuration';
import { createFakeServer } from '../fakeServer/FakeServer';
import { SAMPLE_SERVERS } from '../sampleServers';
import { startHttpsServer } from './httpsServer';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8443' } } }).values;
const server = createFakeServer(SAMPLE_SERVERS.frankfurt);

void startHttpsServer(server, Number(port)).then(() => {
  console.log(`A fake Outline server is running. Paste this into Add server:\n`);
  console.log(serializeConfiguration(server.state));
  console.log(`\nFor Android, first run: adb reverse tcp:${port} tcp:${port}`);
});
