import { existsSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { DARK_COLOURS, LIGHT_COLOURS } from '../../src/theme/colours';
import { FONTS } from '../../src/theme/typography';
import { readProjectFile } from './readProjectFile';

const MAIN_DIRECTORY = 'android/app/src/main';
const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions(manifestText) {
  return [...manifestText.matchAll(/"android\.permission\.(\w+)"/g)].map(match => match[1]);
}

it('leaves a release with only the permissions of reminders and haptics', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath))
    .map(readProjectFile);
  const removals = readProjectFile('android/app/src/release/AndroidManifest.xml').match(
    /<uses-permission[^>]*tools:node="remove"[^>]*>/g,
  );
  const removedPermissions = removals.flatMap(listPermissions);

  const permissions = [manifest, ...libraryManifests]
    .flatMap(listPermissions)
    .filter(permission => !removedPermissions.includes(permission));

  expect([...new Set(permissions)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('keeps INTERNET in debug builds, for Metro', () => {
  expect(listPermissions(manifest)).toEqual(['INTERNET']);
});

it.each([
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
  'android:enableOnBackInvokedCallback="false"',
  'android:theme="@style/BootTheme"',
])('declares %s', attribute => {
  expect(manifest).toContain(attribute);
});

it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', element => {
  const rules = readProjectFile(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
  const [section] = rules.match(new RegExp(`<${element}>.*</${element}>`, 's'));

  const domains = [...section.matchAll(/<exclude domain="(\w+)" path="\."/g)].map(
    match => match[1],
  );

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

it('rotates without restarting the activity', () => {
  expect(manifest).not.toContain('screenOrientation');
  expect(manifest).toMatch(/configChanges="[^"]*orientation[^"]*screenSize/);
});

it('has the application id and the version of package.json', () => {
  expect(buildScript).toContain('applicationId "com.limewater.revision"');
  expect(buildScript).toContain(`versionName "${version}"`);
});

it('never signs a release with the debug key', () => {
  const [releaseBuildType] = buildScript.split('buildTypes')[1].match(/release \{.*/s);

  expect(releaseBuildType.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

it('starts the component that index.js registers', () => {
  const activity = readProjectFile(`${MAIN_DIRECTORY}/java/com/limewater/revision/MainActivity.kt`);

  expect(activity).toContain(`getMainComponentName(): String = "${appName}"`);
});

it.each(['ic_launcher_foreground', 'ic_launcher_monochrome', 'ic_notification'])(
  'has the vector drawable %s',
  drawableName => {
    expect(readProjectFile(`${MAIN_DIRECTORY}/res/drawable/${drawableName}.xml`)).toContain(
      '<vector',
    );
  },
);

it.each([
  ['values', LIGHT_COLOURS],
  ['values-night', DARK_COLOURS],
])('has the theme colours in %s', (directory, colours) => {
  const resources = readProjectFile(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`);

  expect(resources).toContain(`"bootsplash_background">${colours.hero}<`);
  expect(resources).toContain(`"app_background">${colours.background}<`);
  expect(resources).toContain(`"app_primary">${colours.primary}<`);
});

it.each(Object.values(FONTS))('has an up-to-date copy of %s', fontFamily => {
  const linkedFont = readFileSync(`${MAIN_DIRECTORY}/assets/fonts/${fontFamily}.ttf`);

  expect(linkedFont.equals(readFileSync(`assets/fonts/${fontFamily}.ttf`))).toBe(true);
});
