import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { read, ROOT } from './files.mjs';

const SCRIPTS = 'node_modules/react-native/scripts';

/** Runs the Xcode project's bundling phase on a copy, with the bundler replaced. */
const runBundlePhase = (configuration, privacyUrl) => {
  const [, quoted] = /shellScript = (".*react-native-xcode\.sh.*");/.exec(
    read('ios/TempContacts.xcodeproj/project.pbxproj'),
  );
  const copy = mkdtempSync(join(tmpdir(), 'publisher-'));
  try {
    for (const name of ['release', 'ios/.xcode.env', `${SCRIPTS}/xcode`]) {
      cpSync(join(ROOT, name), join(copy, name), { recursive: true });
    }
    mkdirSync(join(copy, 'ios/Pods'));
    writeFileSync(join(copy, 'publisher.json'), JSON.stringify({ privacyUrl }));
    writeFileSync(
      join(copy, SCRIPTS, 'react-native-xcode.sh'),
      'echo bundled',
      { mode: 0o755 },
    );
    return spawnSync('bash', ['-c', JSON.parse(quoted)], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CONFIGURATION: configuration,
        SRCROOT: join(copy, 'ios'),
        PODS_ROOT: join(copy, 'ios/Pods'),
        REACT_NATIVE_PATH: join(copy, SCRIPTS, '..'),
      },
    });
  } finally {
    rmSync(copy, { recursive: true });
  }
};

test('an iOS release without a privacy link stops, and says why', () => {
  const { status, stdout, stderr } = runBundlePhase('Release', '');
  assert.equal(status, 1);
  assert.match(stderr, /^error: .*privacyUrl.*publisher\.json/m);
  assert.doesNotMatch(stdout, /bundled/);
});

test('a debug build needs none, and a release with one goes on', () => {
  assert.match(runBundlePhase('Debug', '').stdout, /bundled/);
  assert.match(
    runBundlePhase('Release', 'https://a.example').stdout,
    /bundled/,
  );
});

test('an Android release depends on the same check', () =>
  assert.match(
    read('android/app/build.gradle'),
    /release\/checkPublisher\.mjs[^]+"preReleaseBuild".+dependsOn checkPublisher/,
  ));
