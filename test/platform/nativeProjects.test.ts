import { readdirSync, readFileSync } from 'node:fs';

import { version } from '../../package.json';

const FONT_FILE_NAMES = readdirSync('src/assets/fonts');
const XCODE_PROJECT = readFileSync('ios/Sprueline.xcodeproj/project.pbxproj', 'utf8');

test.each(FONT_FILE_NAMES)('the iOS app bundles and registers %s', fileName => {
  expect(XCODE_PROJECT).toContain(`/* ${fileName} in Resources */,`);
  expect(readFileSync('ios/Sprueline/Info.plist', 'utf8')).toContain(`>${fileName}<`);
});

test('both native projects have the version of package.json', () => {
  expect(XCODE_PROJECT).toContain(`MARKETING_VERSION = ${version};`);
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`);
});
