import {chromium} from '@playwright/test';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {launchOptions} from '../../test/e2e/support/chromium';
import {inLanes} from '../../test/e2e/support/inLanes';
import {captureLeg, folderOf, SITE} from './capture';
import {readOptions, USAGE, type Options} from './options';
import {writeSheets} from './sheets';

const LEGS_AT_ONCE = 3;

async function run(options: Options): Promise<void> {
  const {legs, looks, settings} = options;
  const folders = looks.map(look => folderOf(look, settings));
  folders.forEach(folder => rmSync(folder, {recursive: true, force: true}));
  const {build} = await import('vite');
  await build({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: {outDir: SITE},
  });

  const browser = await chromium.launch(launchOptions);
  await inLanes(LEGS_AT_ONCE, legs, async leg => {
    for (const fault of await captureLeg(browser, leg, options)) {
      console.error(`${leg}: ${fault}`);
      process.exitCode = 1;
    }
  });
  await browser.close();

  for (const folder of folders.filter(existsSync)) {
    const files = readdirSync(folder).sort();
    const shots = legs
      .flatMap(leg => files.filter(file => file.startsWith(`${leg}-`)))
      .map(file => `${folder}/${file}`);
    await writeSheets(shots, `${folder}/sheet`);
    console.log(`${folder}: ${shots.length} shots, and sheet-*.png`);
  }
}

try {
  void run(readOptions(process.argv.slice(2)));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 1;
}
