// App Store Connect refuses a build that refers to a protected resource and has
// no usage string for it, whether or not that code ever runs.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { reactNative, read, ROOT } from './files.mjs';

// A framework that exists only for the resource is caught where it is imported
// or linked, and one with other uses by the classes that need the string.
const framework = (names) =>
  `import\\s+<?(${names})\\b|include\\s+<(${names})/|frameworks?\\s*=.*['"](${names})['"]`;

const PROTECTED = {
  NSAppleMusicUsageDescription: 'MPMediaLibrary|MPMediaQuery',
  NSBluetoothAlwaysUsageDescription: framework('CoreBluetooth'),
  NSCalendarsFullAccessUsageDescription: framework('EventKit|EventKitUI'),
  NSCameraUsageDescription: 'AVCaptureDevice|UIImagePickerController',
  NSContactsUsageDescription: framework('Contacts|ContactsUI|AddressBook'),
  NSFaceIDUsageDescription: framework('LocalAuthentication'),
  NSHealthShareUsageDescription: framework('HealthKit'),
  NSHomeKitUsageDescription: framework('HomeKit'),
  NSLocationWhenInUseUsageDescription: 'CLLocationManager',
  NSMicrophoneUsageDescription: 'AVAudioRecorder|requestRecordPermission',
  NSMotionUsageDescription:
    'CMMotionActivityManager|CMPedometer|CMSensorRecorder|CMAltimeter',
  NSPhotoLibraryUsageDescription: framework('Photos|PhotosUI|AssetsLibrary'),
  NSSiriUsageDescription: 'requestSiriAuthorization',
  NSSpeechRecognitionUsageDescription: framework('Speech'),
  NSUserTrackingUsageDescription: framework('AppTrackingTransparency'),
};

const stringsNeededBy = (source) =>
  Object.keys(PROTECTED).filter((key) =>
    new RegExp(PROTECTED[key]).test(source),
  );

const sourcesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((name) => /\.(h|m|mm|swift|podspec)$/.test(name))
    .filter((name) => !/(^|[\\/])(node_modules|android)[\\/]/.test(name))
    .map((name) => join(folder, name));

test('a use is seen in an import, a podspec and a class name', () => {
  assert.deepEqual(
    [
      '#import <AssetsLibrary/AssetsLibrary.h>',
      '@import Photos;',
      "s.frameworks = 'UIKit', 'Photos'",
      'let manager = CLLocationManager()',
      '#import <CoreLocation/CoreLocation.h>',
    ].map((source) => stringsNeededBy(source).join()),
    [
      ...Array(3).fill('NSPhotoLibraryUsageDescription'),
      'NSLocationWhenInUseUsageDescription',
      '',
    ],
  );
});

test('Info.plist has the usage strings that linked iOS sources need, and no other', () => {
  const { dependencies, reactNativePath } = JSON.parse(reactNative(['config']));
  const pods = Object.values(dependencies)
    .filter(({ platforms }) => platforms.ios)
    .map(({ platforms }) => dirname(platforms.ios.podspecPath));
  const needs = [reactNativePath, ...pods]
    .map((folder) => relative(ROOT, folder))
    .concat('billing', 'ios/TempContacts')
    .flatMap(sourcesIn)
    .flatMap((path) => stringsNeededBy(read(path)).map((key) => [key, path]));

  const info = plist.parse(read('ios/TempContacts/Info.plist'));
  assert.deepEqual(
    needs.filter(([key]) => !info[key]),
    [],
  );
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    [...new Set(needs.map(([key]) => key))].sort(),
  );
});
