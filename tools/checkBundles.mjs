/** Builds the Android and iOS release bundles, and fails if one holds development code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|mobile\/testing|exercise-core\/testing|node_modules\/react-native-web)\//;

/** Returns the paths of the bundle's sources, relative to the repository. */
const buildBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {
      cwd: path.join(ROOT_DIRECTORY, 'mobile'),
      env: {MENDWAY_API_URL: 'https://mendway.example', ...process.env},
    },
  );
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`));
  return sources.map(source => path.relative(ROOT_DIRECTORY, source));
};

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const sources = buildBundle(platform);
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none of them development code`,
  );
}
