// Gradle and Xcode run this before a release build, and stop if it fails.
import { read } from './files.mjs';

if (!JSON.parse(read('publisher.json')).privacyUrl) {
  // Xcode shows a line that starts with "error:" among its issues.
  console.error(
    'error: A store build needs "privacyUrl" in publisher.json, because App Review and Google Play want a privacy link in the app. See docs/publishing.md.',
  );
  process.exitCode = 1;
}
