import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { test } from 'node:test';
import { reactNative, read, ROOT } from './files.mjs';

const MAX_BYTECODE_KB = 4073;
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle compiles, is small and has no stand-in`, (t) => {
    const bundle = `out/bundles/${platform}.js`;
    mkdirSync(join(ROOT, 'out/bundles'), { recursive: true });
    reactNative([
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    ]);

    const sources = JSON.parse(read(`${bundle}.map`)).sources.map((path) =>
      relative(ROOT, path),
    );
    assert.ok(sources.includes('src/services/scheduler.js'));
    const forbidden =
      /^(preview|testing|e2e|bench)\/|standIns|\.test\.js$|react-native-web|react-dom/;
    assert.deepEqual(
      sources.filter((path) => forbidden.test(path)),
      [],
    );

    // The flags of the release builds; ios/.xcode.env turns the last one on.
    const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
    execFileSync(HERMESC, [...flags, '-out', `${bundle}.hbc`, bundle], {
      cwd: ROOT,
    });
    const kB = Math.round(statSync(join(ROOT, `${bundle}.hbc`)).size / 1000);
    t.diagnostic(`${platform} bytecode: ${kB} kB`);
    assert.ok(kB < MAX_BYTECODE_KB, `${kB} kB`);
  });
}
