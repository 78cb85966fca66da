import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import all from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { pick } from 'es-toolkit';
import glyphs from './glyphs.json';

// A name can reach Icon by many roads, so any quoted word counts as a use. On a
// failure, the difference shows the lines for glyphs.json.
test('the glyph map holds the icons that the source names, and no others', () => {
  const src = join(__dirname, '../..');
  const quoted = readdirSync(src, { recursive: true })
    .filter((path) => /(?<!\.test)\.js$/.test(path))
    .flatMap(
      (path) =>
        readFileSync(join(src, path), 'utf8').match(
          /(?<=['"])[a-z-]+(?=['"])/g,
        ) ?? [],
    );
  expect(glyphs).toEqual(pick(all, quoted));
});
