import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { read, ROOT } from './files.mjs';

test('the address book library is patched', () => {
  const library = 'node_modules/react-native-contacts';
  const java = read(
    `${library}/android/src/main/java/com/rt2zz/reactnativecontacts/impl/ContactsManagerImpl.java`,
  );
  assert.doesNotMatch(java, /ACCOUNT_(TYPE|NAME), null/);
  const objC = read(`${library}/ios/RCTContacts/RCTContacts.mm`);
  assert.match(objC, /error:&saveError/);
  assert.doesNotMatch(objC, /preLoadContactView|loadImageAsset/);
});

test('an iOS trigger carries its zone', () => {
  assert.match(
    read(
      'node_modules/react-native-notify-kit/ios/NotifeeCore/NotifeeCoreUtil.m',
    ),
    /components\.timeZone = /,
  );
});

test('the manual lists every patch', () => {
  const manual = read('docs/publishing.md');
  assert.deepEqual(
    readdirSync(join(ROOT, 'patches')).filter(
      (file) => !manual.includes(`\`${file.split('+')[0]}\``),
    ),
    [],
  );
});
