/**
 * Builds the Android and iOS release bundles and compiles them to Hermes
 * bytecode. Fails if one holds development code or exceeds the size limit.
 */
import {execFile} from 'node:child_process';
import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|mobile\/testing|exercise-core\/testing|node_modules\/react-native-web)\//;
const HOST = `${process.platform}-${process.arch}`;
const COMPILER_PATHS_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

const runCommand = promisify(execFile);

const getBundlePath = platform => path.join(OUTPUT_DIRECTORY, `${platform}.js`);

const buildBundle = platform =>
  runCommand(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${getBundlePath(platform)}`,
      `--sourcemap-output=${getBundlePath(platform)}.map`,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'mobile'),
      env: {...process.env, MENDWAY_API_URL: 'https://mendway.example'},
    },
  );

const checkSources = async platform => {
  const {sources} = JSON.parse(
    await readFile(`${getBundlePath(platform)}.map`),
  );
  const developmentSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none of them development code`,
  );
};

const checkBytecodeSize = async platform => {
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const compilerPath = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    COMPILER_PATHS_BY_HOST[HOST],
  );
  // As in a release build, the debug information goes into a source map.
  await runCommand(compilerPath, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    getBundlePath(platform),
  ]);
  const {size} = await stat(bytecodePath);
  if (size > MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_SIZE_BYTES}.`,
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
};

await mkdir(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  await buildBundle(platform);
  await checkSources(platform);
}
if (HOST in COMPILER_PATHS_BY_HOST) {
  await Promise.all(PLATFORMS.map(checkBytecodeSize));
} else {
  console.warn(
    `Bytecode not checked: hermes-compiler does not run on ${HOST}.`,
  );
}
