import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import plist from 'plist';
import { Language, Parser } from 'web-tree-sitter';
import xcode from 'xcode';
import { read, ROOT } from './files.mjs';

const filesEndingIn = (ending) =>
  ['android/app/src', 'ios/TempContacts', 'billing/ios', 'billing/android/src']
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) =>
        join(folder, name),
      ),
    )
    .filter((path) => ending.test(path));

const parseXml = (path) =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    read(path),
    'text/xml',
  );
const elements = (xml, tag) => [...xml.getElementsByTagName(tag)];
const attributes = (xml, tag, name) =>
  elements(xml, tag).map((node) => node.getAttribute(name));

const permissionsIn = (xml, removed) =>
  elements(xml, 'uses-permission')
    .filter(
      (node) => (node.getAttribute('tools:node') === 'remove') === removed,
    )
    .map((node) =>
      node.getAttribute('android:name').replace('android.permission.', ''),
    );

const manifest = parseXml('android/app/src/main/AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const info = plist.parse(read('ios/TempContacts/Info.plist'));

test('every XML file parses, and each resource it names exists', () => {
  const files = filesEndingIn(/\.(xml|storyboard)$/);
  files.forEach(parseXml);
  const texts = files.map(read).join();
  const resources = filesEndingIn(/\/res\//).join();
  const references = [
    ...texts.matchAll(/@(drawable|mipmap|xml|color|string)\/(?!abc_)(\w+)/g),
  ];
  assert.ok(references.length > 5);
  for (const [reference, kind, name] of [
    ...references,
    ['small icon', 'drawable', 'ic_notification'],
  ]) {
    const defined =
      new RegExp(`/${kind}[^/]*/${name}\\.`).test(resources) ||
      texts.includes(`<${kind} name="${name}"`);
    assert.ok(defined, reference);
  }
});

test('a new font size does not recreate the activity, and its open form', () => {
  const [changes] = attributes(manifest, 'activity', 'android:configChanges');
  assert.ok(changes.split('|').includes('fontScale'));
});

test('an Android release without billing keeps only the permissions it uses', () => {
  const offline = parseXml('android/app/src/offline/AndroidManifest.xml');
  const library = parseXml(
    'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml',
  );
  const removed = [manifest, offline].flatMap((xml) =>
    permissionsIn(xml, true),
  );
  const asked = new Set(
    [manifest, library].flatMap((xml) => permissionsIn(xml, false)),
  );
  assert.deepEqual(
    [...asked].filter((name) => !removed.includes(name)).sort(),
    [
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_CONTACTS',
    ],
  );
  assert.match(
    gradle,
    /if \(!publisher\.productId\) \{\s+sourceSets\.release\.manifest\.srcFile "src\/offline\//,
  );
});

test('Android backs nothing up, and never signs a release with the debug key', () => {
  assert.deepEqual(attributes(manifest, 'application', 'android:allowBackup'), [
    'false',
  ]);
  assert.deepEqual(
    attributes(manifest, 'application', 'android:dataExtractionRules'),
    ['@xml/data_extraction_rules'],
  );
  const [cloud] = elements(
    parseXml('android/app/src/main/res/xml/data_extraction_rules.xml'),
    'cloud-backup',
  );
  const excluded = attributes(cloud, 'exclude', 'domain');
  assert.ok(
    ['root', 'file', 'database', 'sharedpref'].every((domain) =>
      excluded.includes(domain),
    ),
  );
  assert.doesNotMatch(gradle, /signingConfigs\.debug/);
});

test('Android can dial, sees the keyboard and restarts its screens', () => {
  assert.deepEqual(attributes(manifest, 'data', 'android:scheme'), [
    'tel',
    'sms',
  ]);
  assert.deepEqual(
    attributes(manifest, 'activity', 'android:windowSoftInputMode'),
    ['adjustResize'],
  );
  assert.match(read('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
  assert.match(
    read('android/app/src/main/java/app/tempcontacts/MainActivity.kt'),
    /= RNScreensFragmentFactory\(\)/,
  );
});

test('Android lays out left to right, keeps a purchase open and pins its artifacts', () => {
  assert.deepEqual(attributes(manifest, 'application', 'android:supportsRtl'), [
    'false',
  ]);
  assert.deepEqual(attributes(manifest, 'activity', 'android:launchMode'), [
    'singleTop',
  ]);
  const [, setting, series] = /safeExtGet\('(\w+)', '([\d.]+)\+'\)/.exec(
    read('node_modules/react-native-background-fetch/android/build.gradle'),
  );
  assert.match(
    read('android/build.gradle'),
    new RegExp(`${setting} = "${series}\\d+"`),
  );
});

test('the Podfile raises every target, after React Native has had its turn', () => {
  assert.match(
    read('ios/Podfile'),
    /react_native_post_install[^]+pods_project\.targets[^]+'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});

test('iOS repeats light or dark to React Native, in the words that it listens for', () => {
  const name = 'RCTUserInterfaceStyleDidChangeNotification';
  const constants = read('node_modules/react-native/React/Base/RCTConstants.m');
  const delegate = read('ios/TempContacts/AppDelegate.swift');
  for (const constant of [name, `${name}TraitCollectionKey`]) {
    const [, text] = new RegExp(`${constant} = @(".+")`).exec(constants);
    assert.ok(delegate.includes(text), constant);
  }
});

test('Info.plist holds what the libraries need', () => {
  assert.equal(
    info.CFBundleDisplayName,
    JSON.parse(read('app.json')).displayName,
  );
  assert.deepEqual(info.LSApplicationQueriesSchemes, ['tel', 'sms']);
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
  assert.deepEqual(info.UIAppFonts, ['MaterialDesignIcons.ttf']);
  assert.match(info.NSContactsUsageDescription, /Save to phone/);
});

test('iOS has a scene, and keeps its data out of backups', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = read('ios/TempContacts/AppDelegate.swift');
  assert.ok(
    delegate.includes(`class ${scene.UISceneDelegateClassName.split('.')[1]}:`),
  );
  assert.match(delegate, /isExcludedFromBackup = true/);
});

test('the Xcode project ships the icons and a privacy manifest with no tracking', () => {
  const project = xcode
    .project(join(ROOT, 'ios/TempContacts.xcodeproj/project.pbxproj'))
    .parseSync();
  const { files } = project.pbxResourcesBuildPhaseObj(
    project.getFirstTarget().uuid,
  );
  assert.deepEqual(files.map(({ comment }) => comment.split(' ')[0]).sort(), [
    'Images.xcassets',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
  ]);
  const privacy = plist.parse(read('ios/TempContacts/PrivacyInfo.xcprivacy'));
  assert.deepEqual(
    [privacy.NSPrivacyTracking, privacy.NSPrivacyCollectedDataTypes],
    [false, []],
  );
  // The SQLite inside async-storage calls statfs, and declares no reason itself.
  assert.match(
    JSON.stringify(privacy.NSPrivacyAccessedAPITypes),
    /CategoryDiskSpace[^}]+E174\.1/,
  );
});

test('the iOS app is for iPhone only', () =>
  assert.deepEqual(
    read('ios/TempContacts.xcodeproj/project.pbxproj').match(
      /(?<=TARGETED_DEVICE_FAMILY = ).+;/g,
    ),
    ['1;', '1;'],
  ));

for (const [language, ending] of [
  ['kotlin', /\.kt$/],
  ['swift', /\.swift$/],
]) {
  test(`the ${language} files parse`, async () => {
    await Parser.init();
    const grammar = await Language.load(
      join(
        ROOT,
        `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
      ),
    );
    const parser = new Parser().setLanguage(grammar);
    const isBroken = (source) => parser.parse(source).rootNode.hasError;
    const files = filesEndingIn(ending);
    assert.deepEqual(
      files.filter((path) => isBroken(read(path))),
      [],
    );
    assert.ok(
      isBroken(`${read(files[0])} ) class {`),
      'the parser accepts anything',
    );
  });
}
