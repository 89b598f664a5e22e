/** Builds the release bundle of each platform, compiles it for Hermes and checks its contents. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 4_500_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|node_modules\/react-native-web)\//;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundleOptions = [
    `--platform=${platform}`,
    '--dev=false',
    // A native release build also leaves minification to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...bundleOptions]);
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${basePath}.hbc`,
    `${basePath}.js`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${basePath}.map`, 'utf8')) as { sources: string[] };
  const modulePaths = sources.map(source => relative('.', source));
  const bytecodeBytes = statSync(`${basePath}.hbc`).size;
  console.log(`${platform}: ${modulePaths.length} modules, ${bytecodeBytes} bytes of bytecode`);

  assert(modulePaths.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
  assert.deepEqual(
    modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path)),
    [],
  );
  assert(bytecodeBytes <= MAX_BYTECODE_BYTES, `bytecodeBytes exceeds ${MAX_BYTECODE_BYTES}`);
}
