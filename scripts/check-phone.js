// All that can be checked of the phone apps without their SDKs: release bundles, Hermes bytecode, autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const modules = path.resolve('node_modules');
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'sims-phone-'));
after(() => fs.rmSync(scratch, { recursive: true }));

const run = (command, ...args) => execFileSync(command, args, { cwd: 'app', encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 28 });
const reactNative = (...args) => run(process.execPath, `${modules}/react-native/cli.js`, ...args);
const hermesc = `${modules}/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

// What Node and browsers have, and so every other test, but Hermes and React Native 0.86 lack or only pretend to have.
const NOT_ON_A_PHONE = new RegExp(
  [
    /new (TextDecoder|FinalizationRegistry|URL)\(|URL\.(canParse|parse)\(|structuredClone\(|crypto\.(subtle|randomUUID)/,
    /\.toSorted\(|\b(Object|Map)\.groupBy\(|Array\.fromAsync\(|RegExp\.escape\(|Iterator\.from\(/,
    /\.(values|keys|entries)\(\)\s*\.(map|filter|find|some|every|toArray|flatMap|reduce|forEach)\(/,
    /Intl\.(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Locale|supportedValuesOf)\b/,
    /AbortSignal\.(any|timeout|abort)\(|\.throwIfAborted\(/,
  ]
    .map(({ source }) => source)
    .join('|')
);

// Each of these tests for the feature first, brings its own, or uses it only in a part that the app never calls.
const READ_AND_SAFE = /node_modules\/(react-native|react-native-worklets|axios|zod|@scure\/base|@noble\/ed25519)\//;

const usesOfMissing = ({ sources, sourcesContent }) =>
  sources.flatMap((file, index) => {
    const use = !READ_AND_SAFE.test(file) && sourcesContent[index]?.match(NOT_ON_A_PHONE);
    return use ? [`${file}: ${use[0]}`] : [];
  });

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle holds no browser twin, uses nothing that a phone lacks, and compiles for Hermes`, () => {
    const bundle = path.join(scratch, `${platform}.js`);
    const output = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`];
    reactNative('bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js', ...output);
    const map = JSON.parse(fs.readFileSync(`${bundle}.map`));
    assert.deepEqual(
      map.sources.filter((file) => /app\/src\/.*\.web\.js$|react-native-web\//.test(file)),
      []
    );
    assert.deepEqual(usesOfMissing(map), []);
    run(hermesc, '-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
    assert.ok(fs.statSync(`${bundle}.hbc`).size > 0);
  });

  test(`codegen accepts every native module for ${platform}`, () => {
    const folder = path.join(scratch, `codegen-${platform}`);
    run(
      process.execPath,
      `${modules}/react-native/scripts/generate-codegen-artifacts.js`,
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      folder
    );
    assert.ok(fs.readdirSync(folder, { recursive: true }).some((file) => /rnscreens/.test(file)));
  });
}

test('every library with native code is autolinked on both platforms', () => {
  const { dependencies: linked, project } = JSON.parse(reactNative('config'));
  const wanted = Object.keys(JSON.parse(fs.readFileSync('app/package.json')).dependencies);
  const native = wanted.filter((name) => name !== 'react-native' && fs.existsSync(`${modules}/${name}/android`));
  assert.deepEqual(
    native.filter((name) => !linked[name]?.platforms.android || !linked[name].platforms.ios),
    []
  );
  assert.equal(project.android.packageName, 'org.sims.app');
});
