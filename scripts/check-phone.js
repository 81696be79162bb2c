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

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle holds no browser twin and compiles for Hermes`, () => {
    const bundle = path.join(scratch, `${platform}.js`);
    const output = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`];
    reactNative('bundle', '--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js', ...output);
    const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`));
    assert.deepEqual(
      sources.filter((file) => /app\/src\/.*\.web\.js$|react-native-web\//.test(file)),
      []
    );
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
