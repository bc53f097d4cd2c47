import {existsSync} from 'node:fs';
import {posix} from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {IOS_IMAGES} from '../../scripts/phones/resources';
import {SERVICE_TYPE} from '../../src/config/network';
import {FONTS} from '../../src/config/tokens';
import {SOUND_NAMES} from '../../src/services/device';
import {LANGUAGES} from '../../src/types/preferences';
import {png, text, xml} from './support/project';

const info = plist.parse(text('ios/Piecewise/Info.plist'));
const swift = text('ios/Piecewise/AppDelegate.swift');
const project = xcode
  .project('ios/Piecewise.xcodeproj/project.pbxproj')
  .parseSync();
const {objects} = project.hash.project;
const root = project.getFirstProject().firstProject;

/** The files under a group or reference, each with the references above it. */
function filesUnder(id: string, folder: string, above: string[] = []) {
  const node =
    objects.PBXGroup[id] ??
    objects.PBXVariantGroup[id] ??
    objects.PBXFileReference[id];
  const path = posix.join(folder, node.path?.replaceAll('"', '') ?? '');
  const ids = [...above, id];
  return (
    node.children?.flatMap(({value}) => filesUnder(value, path, ids)) ?? [
      {path, ids},
    ]
  );
}

it('builds this app for phones and tablets, from its entry file', () => {
  for (const build of ['Debug', 'Release']) {
    const setting = (name: string) =>
      project.getBuildProperty(name, build).replaceAll('"', '');
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.piecewise');
    expect(setting('MARKETING_VERSION')).toBe(version);
    expect(setting('TARGETED_DEVICE_FAMILY')).toBe('1,2');
  }
  const [, entry] = /^export ENTRY_FILE=(.+)/m.exec(text('ios/.xcode.env'))!;
  expect(existsSync(entry)).toBe(true);
  expect(swift).toContain(`withModuleName: "${appName}"`);
});

it('copies every font, sound, translation and manifest into the app', () => {
  const copied = project
    .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    .files.map(({value}) => objects.PBXBuildFile[value].fileRef);
  const paths = filesUnder(root.mainGroup, 'ios')
    .filter(({ids}) => ids.some(id => copied.includes(id)))
    .map(({path}) => path);
  const fonts = Object.values(FONTS).map(font => `${font}.ttf`);
  expect(paths.sort()).toEqual(
    [
      ...fonts.map(font => `assets/fonts/${font}`),
      ...SOUND_NAMES.map(name => `assets/sounds/${name}.wav`),
      ...LANGUAGES.map(tag => `ios/Piecewise/${tag}.lproj/InfoPlist.strings`),
      IOS_IMAGES,
      'ios/Piecewise/LaunchScreen.storyboard',
      'ios/Piecewise/PrivacyInfo.xcprivacy',
    ].sort(),
  );
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
  expect(info.UIAppFonts).toEqual(fonts);
});

it('explains only the permissions in use, in each language', () => {
  const asked = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  expect(asked).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(root.knownRegions).toEqual([...LANGUAGES, 'Base']);
  const reasons = LANGUAGES.flatMap(tag => {
    const strings = text(`ios/Piecewise/${tag}.lproj/InfoPlist.strings`);
    const lines = [...strings.matchAll(/^"(\w+)" = "([^"]+)";$/gm)];
    expect(lines.map(line => line[1])).toEqual(asked);
    return lines.map(line => line[2]);
  });
  expect(new Set(reasons).size).toBe(reasons.length);
});

it('may look for other players on the local network', () => {
  expect(info.NSBonjourServices).toEqual([`_${SERVICE_TYPE}._tcp`]);
});

it('passes activity links on to the app', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['piecewise']);
  expect(swift).toContain('RCTLinkingManager.application(app, open: url');
});

it('holds phones upright and lets tablets turn', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it('declares no tracking, no collected data, and the reasons for its APIs', () => {
  const privacy = plist.parse(text('ios/Piecewise/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toEqual([]);
  expect(
    privacy.NSPrivacyAccessedAPITypes.map(api => Object.values(api).join(' ')),
  ).toEqual([
    'NSPrivacyAccessedAPICategoryFileTimestamp C617.1',
    'NSPrivacyAccessedAPICategoryUserDefaults CA92.1',
    'NSPrivacyAccessedAPICategorySystemBootTime 35F9.1',
    'NSPrivacyAccessedAPICategoryDiskSpace E174.1',
  ]);
});

it('has an opaque store icon and the launch screen’s picture', () => {
  const images = (set: string) =>
    JSON.parse(text(`${IOS_IMAGES}/${set}/Contents.json`)).images.map(
      ({filename}) => png(`${IOS_IMAGES}/${set}/${filename}`),
    );
  expect(images('AppIcon.appiconset')).toEqual([
    {width: 1024, height: 1024, hasAlpha: false},
  ]);
  const [storyboard] = xml('ios/Piecewise/LaunchScreen.storyboard').document;
  const [{name, width}] = storyboard.resources[0].image;
  expect(images(`${name}.imageset`).map(image => image.width)).toEqual([
    2 * width,
    3 * width,
  ]);
});
