import {wifiSwitch} from '../../dev/switches';
import {textFaults} from './support/audit';
import {
  button,
  choice,
  expect,
  flip,
  reload,
  shown,
  SIZES,
  test,
} from './support/device';
import {
  earnPieces,
  openQuestion,
  panelOf,
  resultOf,
  solvePuzzle,
  startFigure,
} from './support/play';
import {
  placedPieces,
  placeTrayPieces,
  selectPiece,
  trayPieces,
} from './support/puzzle';
import {
  addDevice,
  askToJoin,
  choosePlayers,
  hostRoom,
  joinRoom,
  moveToTeam,
  rival,
} from './support/together';

const QUICK = {mcOnly: true, help: 'turned'} as const;
const WIFI_OFF = 'Connect to Wi-Fi to play together.';

const devicesOf = (context, names: string[], choices = {}) =>
  Promise.all(names.map(name => addDevice(context, name.split('+'), choices)));

test('check 6: split screen refuses a third player', async ({context}) => {
  const page = await addDevice(context, ['Sam', 'Mia', 'Leo']);
  await button(page, 'Play together').tap();
  await button(page, 'Split screen').tap();
  await choosePlayers(page, ['Sam', 'Mia', 'Leo']);
  await expect(
    shown(page, 'Only 2 players can share one device.'),
  ).toBeInViewport();
  await expect(choice(page, 'Leo')).not.toBeChecked();

  await button(page, 'Pick a puzzle').tap();
  await startFigure(page);
  await expect(openQuestion(page)).toHaveCount(2);
  await expect(panelOf(page, 'Leo')).toHaveCount(0);
});

test('check 7: with a host and five joined players, the seventh sees "Game full"', async ({
  context,
}) => {
  const [host, first, second, third, late] = await devicesOf(context, [
    'Sam',
    'Mia+Leo',
    'Zoë+Ali',
    'Kim',
    'Noa',
  ]);
  await hostRoom(host, ['Sam']);
  await joinRoom(first, ['Mia', 'Leo']);
  await joinRoom(second, ['Zoë', 'Ali']);
  await joinRoom(third, ['Kim']);
  await askToJoin(late, ['Noa']);
  await expect(shown(late, 'Game full')).toBeVisible();
  await expect(shown(host, 'Players: 6 of 6')).toBeVisible();

  await button(host, 'Remove Kim').tap();
  await expect(
    shown(third, 'The host took you out of this room'),
  ).toBeVisible();
  await button(late, 'Try again').tap();
  await expect(shown(host, 'Noa')).toBeVisible();
  await button(host, 'Start').tap();
  await expect(openQuestion(first)).toHaveCount(2);
  await expect(rival(late, 'Zoë')).toBeVisible();
});

test('a small phone with five rivals keeps its board wide, and says who is disconnected', async ({
  context,
}) => {
  const [sam, first, second, kim] = await devicesOf(context, [
    'Sam',
    'Mia+Leo',
    'Zoë+Ali',
    'Kim',
  ]);
  await hostRoom(sam, ['Sam']);
  await joinRoom(first, ['Mia', 'Leo']);
  await joinRoom(second, ['Zoë', 'Ali']);
  await joinRoom(kim, ['Kim']);
  await button(sam, 'Start').tap();
  await openQuestion(kim).waitFor();
  await flip(kim, wifiSwitch('Kim'), 'off');
  const systemBars = 48;
  await sam.setViewportSize({
    ...SIZES.small,
    height: SIZES.small.height - systemBars,
  });

  await expect(shown(sam, 'disconnected')).toBeVisible({timeout: 40_000});
  await expect(rival(sam, 'Kim')).toHaveAccessibleName(/disconnected/);
  await expect(shown(sam, '0/7')).toHaveCount(4);
  expect(await sam.evaluate(textFaults, '')).toEqual([]);
  const board = await sam.getByTestId('board').boundingBox();
  expect(board.width).toBeGreaterThanOrEqual(320);
});

test('check 8: a square goes to a teammate, not an opponent, and the team wins together', async ({
  context,
}) => {
  const [sam, mia, leo] = await devicesOf(context, ['Sam', 'Mia', 'Leo'], {
    ...QUICK,
    team: 'Owls',
  });
  await hostRoom(sam, ['Sam']);
  await joinRoom(mia, ['Mia']);
  await joinRoom(leo, ['Leo']);
  await choice(sam, 'Team co-op').tap();
  await moveToTeam(sam, 'Leo', 'Blue team');
  await button(sam, 'Start').tap();

  await earnPieces(mia, 4);
  await selectPiece(trayPieces(mia, 'square'));
  await button(mia, 'Give piece').tap();
  await expect(button(mia, /^Give to /)).toHaveText(['Sam']);
  await button(mia, 'Give to Sam').tap();
  await expect(trayPieces(mia, 'square')).toHaveCount(0);
  await expect(trayPieces(sam, 'square')).toHaveCount(1);
  await expect(trayPieces(leo)).toHaveCount(0);

  await placeTrayPieces(sam);
  await expect(placedPieces(mia, 'square')).toHaveCount(1);
  await solvePuzzle(mia, 3);
  await expect(resultOf(sam, 'Sam')).toContainText('100');
  await expect(resultOf(mia, 'Mia')).toContainText('177');
  await expect(rival(leo, 'Sam')).toHaveAccessibleName(/finished first/);
  await solvePuzzle(leo);
  for (const device of [sam, mia, leo]) {
    await expect(shown(device, 'Owls finished first!')).toBeVisible();
    await expect(
      device.getByRole('img', {name: 'Winner: Owls'}),
    ).toBeInViewport();
    await expect(shown(device, 'Sticker earned')).toBeVisible();
    await expect(button(device, 'Play again')).toBeVisible();
  }
});

test('check 9: with Wi-Fi off, the connect message shows and split screen stays', async ({
  context,
}) => {
  const page = await addDevice(context, ['Sam']);
  const wifi = wifiSwitch('Sam');
  await flip(page, wifi, 'off');
  await button(page, 'Join game').tap();
  await expect(shown(page, WIFI_OFF)).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Play together').tap();
  await expect(shown(page, WIFI_OFF)).toBeInViewport({ratio: 1});
  await expect(button(page, 'Split screen')).toBeEnabled();
  await expect(button(page, 'Host a game')).toHaveCount(0);

  await flip(page, wifi, 'on');
  await button(page, 'Host a game').tap();
  await button(page, 'Open the room').tap();
  await expect(button(page, 'Start')).toBeDisabled();
  await flip(page, wifi, 'off');
  await expect(shown(page, WIFI_OFF)).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
});

test('three devices race, the others play on until the host ends it, and all play again', async ({
  context,
}) => {
  const devices = await devicesOf(context, ['Sam', 'Mia', 'Leo'], QUICK);
  const [sam, mia, leo] = devices;
  await hostRoom(sam, ['Sam']);
  await joinRoom(mia, ['Mia']);
  await joinRoom(leo, ['Leo']);
  await button(sam, 'Start').tap();

  await solvePuzzle(leo, 2);
  await expect(rival(mia, 'Leo')).toContainText('2/7');
  await solvePuzzle(mia);
  await expect(shown(mia, 'The others are still building.')).toBeVisible();
  await solvePuzzle(sam);
  await button(sam, 'End game').tap();
  await button(sam, 'End for everyone').tap();
  for (const device of devices) {
    await expect(shown(device, 'Mia wins!')).toBeVisible();
    await expect(
      device.getByRole('img', {name: 'Winner: Mia'}),
    ).toBeInViewport();
    await expect(resultOf(device, 'Sam')).toContainText('177');
    await expect(resultOf(device, 'Leo')).toContainText('22');
  }

  await button(sam, 'Play again').tap();
  await button(mia, 'Play again').tap();
  await expect(shown(mia, 'Players: 3 of 6')).toBeVisible();
  await button(sam, 'Start').tap();
  await expect(rival(mia, 'Leo')).toContainText('0/7');
  await expect(rival(leo, 'Mia')).toContainText('0/7');
});

test('a teacher watches a child drop out and return; with the host gone, she finishes and saves', async ({
  context,
}) => {
  const teacher = await addDevice(context, []);
  const [mia, leo] = await devicesOf(context, ['Mia', 'Leo'], QUICK);
  await hostRoom(teacher, []);
  await joinRoom(mia, ['Mia']);
  await joinRoom(leo, ['Leo']);
  await button(teacher, 'Start').tap();
  await solvePuzzle(mia, 1);

  await flip(mia, wifiSwitch('Mia'), 'off');
  await solvePuzzle(mia, 2);
  await expect(rival(leo, 'Mia')).toContainText('disconnected', {
    timeout: 40_000,
  });
  await expect(shown(mia, 'No host. Finish on your own!')).toBeVisible();
  await flip(mia, wifiSwitch('Mia'), 'on');
  await expect(
    teacher.getByRole('group', {name: 'Mia: 3 of 7 pieces'}),
  ).toContainText('3 of 3 right');

  await button(teacher, 'Manage the game').tap();
  await button(teacher, 'Remove Leo').tap();
  await button(teacher, 'Remove').tap();
  await expect(shown(leo, 'You’re playing on your own now.')).toBeVisible();

  await teacher.close();
  await solvePuzzle(mia, 4);
  await expect(resultOf(mia, 'Mia')).toContainText('177');
  await reload(mia);
  await button(mia, /^Mia/).tap();
  await button(mia, /^Stickers/).tap();
  await expect(button(mia, 'Cat sticker')).toBeVisible();
});

test('where discovery is blocked the room code joins, and a typo is caught', async ({
  context,
}) => {
  const [sam, mia] = await devicesOf(context, ['Sam', 'Mia']);
  await hostRoom(sam, ['Sam']);
  const code = await shown(sam, /^\w{3}-\w{3}$/).innerText();

  await flip(mia, wifiSwitch('Mia'), 'refused');
  await button(mia, 'Join game').tap();
  await expect(shown(mia, /turn on Local Network/)).toBeVisible();
  await button(mia, 'Back').tap();

  await flip(mia, wifiSwitch('Mia'), 'no discovery');
  await button(mia, 'Join game').tap();
  const field = mia.getByRole('textbox', {name: 'Room code'});
  await field.fill(code.slice(1));
  await button(mia, 'Join with code').tap();
  await expect(shown(mia, /^That code isn’t quite right/)).toBeVisible();
  await field.fill(code.toLowerCase().replace('-', ' '));
  await button(mia, 'Join with code').tap();
  await button(mia, 'Join').tap();
  await expect(shown(sam, 'Players: 2 of 6')).toBeVisible();
});
