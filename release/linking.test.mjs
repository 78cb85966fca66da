import assert from 'node:assert/strict';
import {
  cpSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { reactNative, read, ROOT } from './files.mjs';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-vector-icons/material-design-icons',
  'react-native-background-fetch',
  'react-native-contacts',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-worklets',
];
const ON_SALE = {
  productId: 'premium',
  termsUrl: 'https://a.example',
  privacyUrl: 'https://b.example',
};

// On a copy, so the publisher's own file is never touched.
const linkedWith = (publisher) => {
  const copy = mkdtempSync(join(tmpdir(), 'linking-'));
  try {
    for (const name of [
      'package.json',
      'react-native.config.js',
      'billing',
      'android/app/build.gradle',
      'android/app/src',
      'ios/Podfile',
    ]) {
      cpSync(join(ROOT, name), join(copy, name), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
    writeFileSync(join(copy, 'publisher.json'), JSON.stringify(publisher));
    return JSON.parse(reactNative(['config'], copy)).dependencies;
  } finally {
    rmSync(copy, { recursive: true });
  }
};

const onBothPlatforms = (dependencies) =>
  Object.keys(dependencies)
    .filter(
      (name) =>
        dependencies[name].platforms.android &&
        dependencies[name].platforms.ios,
    )
    .sort();

test('with no product id, every library links but billing', () => {
  assert.deepEqual(
    onBothPlatforms(linkedWith({ productId: '' })),
    NATIVE_LIBRARIES,
  );
});

test('with a product id, billing links too', () => {
  const linked = linkedWith(ON_SALE);
  assert.deepEqual(onBothPlatforms(linked), [
    ...NATIVE_LIBRARIES,
    'store-billing',
  ]);
  assert.equal(
    linked['store-billing'].platforms.android.packageImportPath,
    'import app.tempcontacts.billing.StoreBillingPackage;',
  );
});

test('a product id without the required links stops the build', () => {
  assert.throws(
    () => linkedWith({ productId: 'premium' }),
    /termsUrl and privacyUrl/,
  );
});

test('every billing call in JavaScript exists on both native sides', () => {
  const names = (path, pattern) =>
    [
      ...new Set([...read(path).matchAll(pattern)].map(([, name]) => name)),
    ].sort();
  const called = names('src/services/billing.js', /native\.(\w+)\(/g);
  assert.equal(called.length, 5);
  assert.deepEqual(
    names('billing/ios/StoreBilling.m', /RCT_EXTERN_METHOD\((\w+):/g),
    called,
  );
  assert.deepEqual(
    names('billing/ios/StoreBilling.swift', /@objc func (\w+)/g),
    called,
  );
  assert.deepEqual(
    names(
      'billing/android/src/main/java/app/tempcontacts/billing/StoreBillingModule.kt',
      /@ReactMethod\s+fun (\w+)\(.*Promise/g,
    ),
    called,
  );
});
