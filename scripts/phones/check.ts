import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {join, relative, sep} from 'node:path';
import {dependencies} from '../../package.json';
import {SHIPPED_PACKAGES} from './credits';
import {ANDROID_RES, IOS_IMAGES} from './resources';
import {megabytes, shipmentFaults} from './rules';

const OUT = 'out/phones';
const CLI = 'node_modules/react-native/cli.js';
const CODEGEN =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const ASSET_FOLDERS = {
  android: [ANDROID_RES, 'android/app/src/main/assets'],
  ios: [IOS_IMAGES, 'assets/fonts', 'assets/sounds'],
};
type Platform = keyof typeof ASSET_FOLDERS;

/** Returns what the program printed, and shows it only if the program fails. */
function run(program: string, ...args: string[]): string {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    encoding: 'utf8',
  });
  if (status !== 0) {
    console.error(
      `Failed: ${program} ${args.join(' ')}\n${error ?? stdout + stderr}`,
    );
    process.exit(1);
  }
  return stdout;
}

const flags = (values: Record<string, string>) =>
  Object.entries(values).flatMap(([name, value]) => [`--${name}`, value]);

const bytesIn = (folders: string[]) =>
  folders
    .flatMap(folder =>
      readdirSync(folder, {recursive: true, encoding: 'utf8'}).map(name =>
        statSync(join(folder, name)),
      ),
    )
    .reduce((sum, entry) => sum + (entry.isFile() ? entry.size : 0), 0);

function checkLinking(platform: Platform): string[] {
  const outputPath = `${OUT}/${platform}/codegen`;
  run(
    'node',
    CODEGEN,
    ...flags({path: '.', targetPlatform: platform, outputPath}),
  );
  const config = JSON.parse(run('node', CLI, 'config', ...flags({platform})));
  const native = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android/src`),
  );
  const unlinked = native.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  console.log(
    `${platform}: codegen ran; ${native.length - unlinked.length} of ${native.length} native libraries autolink`,
  );
  return unlinked.map(name => `${name} does not autolink.`);
}

function checkBundle(platform: Platform): string[] {
  const bundle = `${OUT}/${platform}/main.jsbundle`;
  const images = `${OUT}/${platform}/assets`;
  mkdirSync(images, {recursive: true});
  run(
    'node',
    CLI,
    'bundle',
    ...flags({
      platform,
      dev: 'false',
      'entry-file': 'index.ts',
      'bundle-output': bundle,
      'sourcemap-output': `${bundle}.map`,
      'assets-dest': images,
    }),
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ...['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  );
  const map: {sources: string[]} = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const shipment = {
    sources: map.sources.map(path => relative('.', path).replaceAll(sep, '/')),
    bundleBytes: statSync(bundle).size,
    assetBytes: bytesIn([...ASSET_FOLDERS[platform], images]),
  };
  console.log(
    `${platform}: bundle ${megabytes(shipment.bundleBytes)};`,
    `Hermes bytecode ${megabytes(statSync(`${bundle}.hbc`).size)};`,
    `fonts, sounds and images ${megabytes(shipment.assetBytes)}`,
  );
  return shipmentFaults(shipment, SHIPPED_PACKAGES);
}

rmSync(OUT, {recursive: true, force: true});
for (const platform of ['android', 'ios'] as const) {
  for (const fault of [...checkLinking(platform), ...checkBundle(platform)]) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
