import type {Page} from '@playwright/test';
import {wifiSwitch} from '../../../../dev/switches';
import {
  CONNECT_TIMEOUT_MS,
  LOST_MS,
  SEARCH_PATIENCE_MS,
} from '../../../../src/config/network';
import {GIFT_NOTE_MS} from '../../../../src/config/timing';
import {button, choice, flip, shown} from '../device';
import {earnPieces, openQuestion, solvePuzzle} from '../play';
import {createProfile} from '../profiles';
import {selectPiece, trayPieces} from '../puzzle';
import {askToJoin, hostRoom, joinRoom, moveToTeam} from '../together';
import {QUICK} from './games';
import {heading, lingering, LONG_NAME, tap, type Guide} from './guide';

async function deviceOf(
  guide: Guide,
  names: string[],
  team?: string,
): Promise<Page> {
  const page = await guide.open({device: names[0]});
  for (const name of names) {
    await createProfile(page, name, {...QUICK, team});
  }
  return page;
}

export async function joining(guide: Guide): Promise<void> {
  const page = await guide.open({device: 'Mia'});
  const wifi = wifiSwitch('Mia');
  await flip(page, wifi, 'off');
  await tap(page, 'Play together');
  await guide.stop('together no wifi', shown(page, /^Connect to Wi-Fi/));
  await tap(page, 'Split screen');
  await guide.stop('no players', button(page, 'New profile'));
  await tap(page, 'Back', 'Back');
  await createProfile(page, 'Mia');
  await tap(page, 'Join game');
  await guide.stop('no wifi', shown(page, /^Connect to Wi-Fi/));
  await tap(page, 'Back');
  await flip(page, wifi, 'refused');
  await tap(page, 'Join game');
  await guide.stop('not allowed', shown(page, /turn on Local Network/));
  await tap(page, 'Back');
  await flip(page, wifi, 'on');
  await lingering(page, SEARCH_PATIENCE_MS, async () => {
    await tap(page, 'Join game');
    await guide.stop('looking', shown(page, 'Looking for games…'));
  });
  await page.getByRole('textbox').fill('ABC');
  await tap(page, 'Join with code');
  await guide.stop('wrong code', shown(page, /^That code isn’t/));

  const host = await deviceOf(guide, ['Sam']);
  await tap(host, 'Play together', 'Host a game');
  await guide.stop('host players', button(host, 'Open the room'));
  await tap(host, 'Open the room');
  await guide.longStop('lobby empty', heading(host, 'Lobby'));
  const room = page
    .getByRole('group', {name: 'Games nearby'})
    .getByRole('button');
  await guide.stop('rooms', room);
  await room.tap();
  await flip(host, wifiSwitch('Sam'), 'off');
  await lingering(page, CONNECT_TIMEOUT_MS, async () => {
    await tap(page, 'Join');
    await guide.stop('knocking', shown(page, 'Joining…'));
  });
  await guide.stop('unreachable', shown(page, 'Can’t reach the host'));
}

export async function race(guide: Guide): Promise<void> {
  const host = await deviceOf(guide, ['Sam']);
  const guest = await deviceOf(guide, [LONG_NAME]);
  const pair = await deviceOf(guide, ['Mia', 'Leo']);
  const lost = await deviceOf(guide, ['Zoë', 'Ali']);
  const late = await deviceOf(guide, ['Noa']);
  await hostRoom(host, ['Sam']);
  await joinRoom(guest, [LONG_NAME]);
  await joinRoom(pair, ['Mia', 'Leo']);
  await joinRoom(lost, ['Zoë', 'Ali']);
  await askToJoin(late, ['Noa']);
  await guide.stop('game full', shown(late, 'Game full'));
  await late.close();
  await guide.longStop('lobby', heading(host, 'Lobby'));
  await guide.stop('waiting room', shown(guest, 'You’re in!'));
  await tap(host, 'Start');
  await openQuestion(lost).first().waitFor();
  await flip(lost, wifiSwitch('Zoë'), 'off');
  await guide.stop('two on a device', openQuestion(pair));
  await tap(guest, 'Leave game');
  await guide.stop('leave', guest.getByRole('dialog'));
  await tap(guest, 'Keep playing');
  await solvePuzzle(host);
  await guide.stop('first home', shown(host, /still building/));
  await shown(lost, /^No host/).waitFor({timeout: 3 * LOST_MS});
  await guide.stop('host lost', shown(lost, /^No host/));
  await guide.stop('rivals', guest.getByRole('img', {name: /disconnected/}));
  await tap(host, 'End game');
  await guide.stop('end early', host.getByRole('dialog'));
  await tap(host, 'End for everyone');
  await guide.longStop('summary', shown(guest, 'Sam wins!'));
  await tap(host, 'Play again', 'Back');
  await guide.stop('close room', host.getByRole('dialog'));
}

export async function teams(guide: Guide): Promise<void> {
  const teacher = await guide.open({device: 'teacher'});
  const giver = await deviceOf(guide, [LONG_NAME], 'Owls');
  const mia = await deviceOf(guide, ['Mia'], 'Owls');
  const leo = await deviceOf(guide, ['Leo']);
  await hostRoom(teacher, []);
  await joinRoom(giver, [LONG_NAME]);
  await joinRoom(mia, ['Mia']);
  await joinRoom(leo, ['Leo']);
  await choice(teacher, 'Team co-op').tap();
  await moveToTeam(teacher, 'Leo', 'Blue team');
  await guide.stop('lobby', button(teacher, /^Team for Leo/));
  await tap(teacher, /^Team for Leo/);
  await guide.stop('choose team', teacher.getByRole('dialog'));
  await tap(teacher, 'Close', 'Start');
  await solvePuzzle(mia, 2);
  await earnPieces(giver, 1);
  await selectPiece(trayPieces(giver));
  await guide.stop('shared board', button(giver, 'Give piece'));
  await tap(giver, 'Give piece');
  await guide.stop('give', button(giver, 'Give to Mia'));
  await lingering(mia, GIFT_NOTE_MS, async () => {
    await tap(giver, 'Give to Mia');
    await guide.stop('gift', shown(mia, /gave you a piece/));
  });
  await guide.stop('watch', button(teacher, 'Manage the game'));
  await tap(teacher, 'Manage the game');
  await guide.stop('manage', teacher.getByRole('dialog'));
  await tap(teacher, 'Remove Leo');
  await guide.stop('remove', heading(teacher, 'Remove Leo?'));
  await tap(teacher, 'Cancel', 'Close');
  await solvePuzzle(mia, 4);
  await tap(teacher, 'End game', 'End for everyone');
  await guide.longStop('summary', shown(teacher, 'Owls finished first!'));
}
