/** Checks what can be checked without a platform SDK: autolinking and codegen. */
import {execFileSync} from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const {dependencies} = JSON.parse(
  execFileSync('react-native', ['config'], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
  }),
);
const unlinkedNames = Object.values(dependencies)
  .filter(({platforms}) => !platforms.android || !platforms.ios)
  .map(({name}) => name);
if (unlinkedNames.length > 0) {
  throw new Error(`Not linked on both platforms: ${unlinkedNames.join(', ')}.`);
}

execFileSync(
  'node',
  [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=mobile',
    '--targetPlatform=all',
    '--outputPath=build/codegen',
  ],
  {cwd: ROOT_DIRECTORY},
);
console.log(
  `${Object.keys(dependencies).length} native libraries are linked, and codegen succeeds`,
);
