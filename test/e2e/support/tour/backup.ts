import type {Page} from '@playwright/test';
import {cloudSwitch} from '../../../../dev/switches';
import {button, flip, shown} from '../device';
import {holdUntilGone} from '../touch';
import {heading, tap, type Guide} from './guide';

async function chooseFile(page: Page, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (await chooser).setFiles(path);
}

export async function backup(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  await tap(page, 'Adults’ area', 'Backup');
  await guide.longStop('choices', button(page, 'Back up everyone'));
  await tap(page, 'Back up one player');
  await guide.stop('whose', heading(page, 'Whose backup?'));
  const download = page.waitForEvent('download');
  await tap(page, 'Leo');
  const file = await (await download).path();
  await guide.stop('made', shown(page, /^The backup file was made/));
  await chooseFile(page, 'app.json');
  await guide.stop('refused', shown(page, /is not a Piecewise backup/));
  await tap(page, 'Back', 'Back', 'Leo', 'Edit', 'Delete profile');
  await holdUntilGone(button(page, 'Hold to delete'));
  await tap(page, 'Adults’ area', 'Backup');
  await chooseFile(page, file);
  await guide.longStop('deleted pupil', heading(page, /^Deleted on this/));

  await flip(page, cloudSwitch, 'offline');
  const other = await guide.open({device: 'other'});
  await tap(other, 'Adults’ area', 'Backup');
  await guide.longStop('cloud offline', shown(other, /^The cloud is not/));
  await chooseFile(other, file);
  await guide.longStop('preview', button(other, 'Restore'));
  await tap(other, 'Restore');
  await guide.stop('restored', heading(other, 'Backup restored'));
}
