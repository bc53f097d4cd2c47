import {button, choice, shown} from '../device';
import {openCategory} from '../picker';
import {chooseInEditor} from '../profiles';
import {heading, LONG_NAME, tap, type Guide} from './guide';

export async function start(guide: Guide): Promise<void> {
  const page = await guide.open();
  const dialog = page.getByRole('dialog');
  await guide.stop('home empty', button(page, 'New profile'));
  await tap(page, 'New profile');
  await button(page, 'New team').waitFor();
  await guide.longStop('editor', heading(page, 'New profile'));
  await chooseInEditor(page, {range: [30, 20]});
  await tap(page, 'Save');
  await guide.stop('editor no name', shown(page, 'Type a name first.'));
  await page.getByRole('textbox').fill(LONG_NAME);
  await guide.stop('editor bad range', shown(page, /needs to be bigger/));
  await chooseInEditor(page, {skills: ['div'], range: [50, 60]});
  await guide.stop('editor advice', button(page, /^Use \d+ to/));
  await tap(page, 'New team');
  await guide.stop('new team', dialog);
  await tap(page, 'Close', 'Back');
  await guide.stop('unsaved', dialog);
  await tap(page, 'Keep editing', 'Save');
  await guide.stop('home one player', button(page, LONG_NAME));
  await tap(page, LONG_NAME);
  await guide.longStop('profile empty', button(page, 'Edit'));
  await tap(page, 'Stickers');
  await guide.stop('album empty', shown(page, /^No stickers yet/));
  await tap(page, 'Back', 'Edit', 'Delete profile');
  await guide.stop('delete profile', dialog);
}

export async function progress(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  const dialog = page.getByRole('dialog');
  await guide.stop('home', button(page, 'Play solo'));
  await tap(page, 'Play solo');
  await guide.stop('who plays', shown(page, 'Tap your picture!'));
  await tap(page, 'Back', 'Sam');
  const pastGame = button(page, /, solved\. /).first();
  await pastGame.waitFor();
  await guide.longStop('profile', button(page, 'Edit'));
  await tap(page, /^All badges/);
  await guide.stop('badges', dialog);
  await tap(page, 'Close', /Missed (once|\d+ times)\.$/);
  await guide.stop('fact', dialog);
  await tap(page, 'Close');
  await pastGame.tap();
  await heading(page, /answers$/).waitFor();
  await guide.longStop('past game', button(page, 'Back'));
  await tap(page, 'Back', 'Stickers');
  await guide.stop('album', shown(page, /collected$/));
  await openCategory(page, 'animals');
  await tap(page, / sticker$/);
  await guide.stop('sticker', dialog);
}

export async function settings(guide: Guide): Promise<void> {
  const page = await guide.open();
  await tap(page, 'Settings');
  await guide.longStop('settings', choice(page, 'Sounds'));
  await tap(page, 'About and privacy');
  await guide.longStop('about', heading(page, 'About Piecewise'));
  await tap(page, 'Licenses');
  await guide.stop('licences', heading(page, 'Licenses'));
  await tap(page, /^Fredoka/);
  await guide.stop('licence', page.getByRole('dialog'));
}
