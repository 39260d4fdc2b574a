import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { DARK_COLOURS, LIGHT_COLOURS } from '../../src/theme/colours';
import { FONTS } from '../../src/theme/typography';
import { readProjectFile } from './readProjectFile';

const PNG_RGB_COLOUR_TYPE = 2;
const infoPlist = readProjectFile('ios/Limewater/Info.plist');
const xcodeProject = readProjectFile('ios/Limewater.xcodeproj/project.pbxproj');
const appDelegate = readProjectFile('ios/Limewater/AppDelegate.swift');

/** Returns the strings of the Info.plist entry `key`, whose value is a string or an array. */
function readPlistStrings(key) {
  const [entry] = infoPlist.split(`<key>${key}</key>`)[1].split('<key>');
  return [...entry.matchAll(/<string>(.*?)<\/string>/g)].map(match => match[1]);
}

function listProjectValues(name) {
  const matches = xcodeProject.matchAll(new RegExp(`${name} = "?(.*?)"?;`, 'g'));
  return [...new Set([...matches].map(match => match[1]))];
}

it('has the name, the bundle id and the version of package.json', () => {
  expect(readPlistStrings('CFBundleDisplayName')).toEqual(['Limewater']);
  expect(listProjectValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.limewater.revision']);
  expect(listProjectValues('MARKETING_VERSION')).toEqual([version]);
});

it('starts the component that index.js registers', () => {
  expect(appDelegate).toContain(`withModuleName: "${appName}"`);
});

it('asks for no protected resource or background mode', () => {
  expect(infoPlist).not.toMatch(/UsageDescription|UIBackgroundModes/);
});

it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
  'allows portrait and landscape in %s',
  key => {
    expect(readPlistStrings(key)).toEqual(
      expect.arrayContaining([
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    );
  },
);

it.each(Object.values(FONTS))('bundles and registers %s', fontFamily => {
  expect(readPlistStrings('UIAppFonts')).toContain(`${fontFamily}.ttf`);
  expect(xcodeProject).toContain(`/* ${fontFamily}.ttf in Resources */,`);
});

it('registers the icon font', () => {
  expect(readPlistStrings('UIAppFonts')).toContain('MaterialDesignIcons.ttf');
});

it('refers only to project files that exist', () => {
  const filePaths = listProjectValues(' path').filter(filePath =>
    /^(Limewater|\.\.)\//.test(filePath),
  );

  expect(filePaths).toContain('Limewater/Info.plist');
  expect(filePaths.filter(filePath => !existsSync(`ios/${filePath}`))).toEqual([]);
});

it('holds the launch storyboard on screen until the app hides it', () => {
  const [storyboardName] = readPlistStrings('UILaunchStoryboardName');

  expect(xcodeProject).toContain(`/* ${storyboardName}.storyboard in Resources */,`);
  expect(appDelegate).toContain(`initWithStoryboard("${storyboardName}"`);
});

it('has the hero colours as the splash background', () => {
  const catalogPath = 'ios/Limewater/Colors.xcassets';
  const colourSetName = readdirSync(catalogPath).find(name => name.startsWith('BootSplash'));
  const { colors } = JSON.parse(readProjectFile(`${catalogPath}/${colourSetName}/Contents.json`));

  const hexColours = colors.map(({ color: { components } }) =>
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', ''),
  );

  expect(hexColours).toEqual([LIGHT_COLOURS.hero, DARK_COLOURS.hero]);
});

it('has a 1024 px icon without an alpha channel, as the App Store requires', () => {
  const png = readFileSync('ios/Limewater/Images.xcassets/AppIcon.appiconset/AppIcon.png');

  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png[25] };

  expect(header).toEqual({ width: 1024, height: 1024, colourType: PNG_RGB_COLOUR_TYPE });
});
