import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const read = (path) => readFileSync(join(ROOT, path), 'utf8');

export const reactNative = (args, cwd = ROOT) =>
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/react-native/cli.js'), ...args],
    {
      cwd,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
