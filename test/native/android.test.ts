import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {name as appName} from '../../app.json';
import {version} from '../../package.json';
import {ANDROID_RES as RES} from '../../scripts/phones/resources';
import {FONTS} from '../../src/config/tokens';
import {SOUND_NAMES} from '../../src/services/device';
import {LANGUAGES} from '../../src/types/preferences';
import {inLibraries, png, text, xml} from './support/project';

const MAIN = 'android/app/src/main';
const [manifest] = xml(`${MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const gradle = text('android/app/build.gradle');
const kotlin = text(`${MAIN}/java/app/piecewise/MainActivity.kt`);

it('builds this app, at this version, from its entry file', () => {
  expect(gradle).toContain('applicationId "app.piecewise"');
  expect(gradle).toContain(`versionName "${version}"`);
  const [, entry] = /^\s*entryFile = file\("(.+)"\)/m.exec(gradle)!;
  expect(existsSync(join('android/app', entry))).toBe(true);
  expect(kotlin).toContain(`getMainComponentName(): String = "${appName}"`);
});

it('never signs a release with the debug key', () => {
  const [, release] = /buildTypes \{.*?release \{(.*)/s.exec(gradle)!;
  expect(release.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

it('ends up with only the permissions in use, once libraries add theirs', () => {
  const libraries = inLibraries('android/src/main/AndroidManifest.xml');
  const merged = [
    manifest,
    ...libraries.map(path => xml(path).manifest[0]),
  ].flatMap(each => each['uses-permission'] ?? []);
  const granted = new Set(merged.map(({name}) => name));
  merged
    .filter(({node}) => node === 'remove')
    .forEach(({name}) => granted.delete(name));
  expect([...granted].map(name => name.split('.').pop()).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'INTERNET',
    'VIBRATE',
  ]);
});

it('targets an Android that needs no ACCESS_LOCAL_NETWORK', () => {
  const [, level] = /targetSdkVersion = (\d+)/.exec(
    text('android/build.gradle'),
  )!;
  expect(Number(level)).toBeLessThan(37);
});

it('backs up and transfers the snapshot alone', () => {
  const rules = (reference: string) => xml(`${RES}/${reference.slice(1)}.xml`);
  const only = [{include: [{domain: 'file', path: 'snapshot/'}]}];
  expect(application.allowBackup).toBe('true');
  expect(rules(application.fullBackupContent)['full-backup-content']).toEqual(
    only,
  );
  expect(
    rules(application.dataExtractionRules)['data-extraction-rules'],
  ).toEqual([{'cloud-backup': only, 'device-transfer': only}]);
});

it('opens activity links in the running app', () => {
  expect(activity.launchMode).toBe('singleTask');
  expect(activity['intent-filter']).toContainEqual({
    action: [{name: 'android.intent.action.VIEW'}],
    category: [
      {name: 'android.intent.category.DEFAULT'},
      {name: 'android.intent.category.BROWSABLE'},
    ],
    data: [{scheme: 'piecewise', host: 'activity'}],
  });
});

it('can see the speech engine and the messaging app', () => {
  expect(manifest.queries[0].intent.map(({action}) => action[0].name)).toEqual([
    'android.intent.action.TTS_SERVICE',
    'android.provider.Telephony.SMS_DELIVER',
    'android.intent.action.VIEW',
  ]);
});

it('holds phones upright and lets tablets turn without a restart', () => {
  const portraitOnly = (folder: string) =>
    xml(`${RES}/${folder}/bools.xml`).resources[0].bool[0]['#text'];
  expect(portraitOnly('values')).toBe(true);
  expect(portraitOnly('values-sw600dp')).toBe(false);
  expect(kotlin).toContain('R.bool.portrait_only');
  expect(activity.screenOrientation).toBeUndefined();
  expect(activity.configChanges).toMatch(/orientation.*screenSize/);
});

it('gives react-native-screens its fragment factory before restoring', () => {
  expect(kotlin).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

it('offers each language in the system settings', () => {
  const [config] = xml(`${RES}/xml/locales_config.xml`)['locale-config'];
  expect(application.localeConfig).toBe('@xml/locales_config');
  expect(config.locale.map(({name}) => name)).toEqual(LANGUAGES);
});

it('carries the current fonts and sounds', () => {
  const copies = [
    ...Object.values(FONTS).map(font => [
      `assets/fonts/${font}.ttf`,
      `${MAIN}/assets/fonts/${font}.ttf`,
    ]),
    ...SOUND_NAMES.map(name => [
      `assets/sounds/${name}.wav`,
      `${RES}/raw/${name}.wav`,
    ]),
  ];
  expect(
    copies.filter(([from, to]) => !readFileSync(from).equals(readFileSync(to))),
  ).toEqual([]);
});

it('has an adaptive icon with a monochrome layer', () => {
  const [icon] = xml(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)[
    'adaptive-icon'
  ];
  for (const layer of [icon.foreground, icon.monochrome]) {
    const file = layer[0].drawable.replace('@mipmap', 'mipmap-xxxhdpi');
    expect(png(`${RES}/${file}.png`)).toEqual({
      width: 432,
      height: 432,
      hasAlpha: true,
    });
  }
});

it('refers only to resources that exist', () => {
  const files = readdirSync(RES).flatMap(folder =>
    readdirSync(`${RES}/${folder}`).map(file => `${folder}/${file}`),
  );
  const documents = files
    .filter(file => file.endsWith('.xml'))
    .map(file => xml(`${RES}/${file}`));
  const defined = [
    ...files.map(file => `@${file.replace(/-.*(?=\/)|\..*/g, '')}`),
    ...documents.flatMap(({resources = [{}]}) =>
      Object.entries<{name: string}[]>(resources[0]).flatMap(
        ([kind, entries]) => entries.map(({name}) => `@${kind}/${name}`),
      ),
    ),
  ];
  // AppCompat supplies the resources whose names start with abc_.
  const used = JSON.stringify([manifest, documents]).match(
    /@\w+\/(?!abc_)\w+/g,
  )!;
  expect(used).toContain('@drawable/launch_cat');
  expect(used.filter(name => !defined.includes(name))).toEqual([]);
});
