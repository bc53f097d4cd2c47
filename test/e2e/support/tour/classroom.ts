import {classroomSwitch} from '../../../../dev/switches';
import {linkTo} from '../../../../src/classroom/activityLink';
import {FREE_PIN_TRIES} from '../../../../src/config/classroom';
import {classListField, enterCode, sendLink, typePin} from '../classroom';
import {button, choice, flip, shown} from '../device';
import {
  earnPieces,
  openQuestion,
  panelOf,
  solvePuzzle,
  startFigure,
} from '../play';
import {createProfile} from '../profiles';
import {startSplit} from '../together';
import {QUICK} from './games';
import {heading, LONG_NAME, tap, type Guide} from './guide';

export async function setup(guide: Guide): Promise<void> {
  const page = await guide.open();
  const dialog = page.getByRole('dialog');
  await tap(page, 'Adults’ area');
  await guide.longStop('adults empty', button(page, 'Add a class'));
  await tap(page, 'Levels and teams');
  await guide.stop('no pupils', heading(page, 'No students yet'));
  await tap(page, 'Add a class');
  await guide.stop('class list', classListField(page));
  await classListField(page).fill('Lee, Sam');
  await guide.stop('unclear list', choice(page, '2 children'));
  await classListField(page).fill('Sam Lee\nSam Roy\nZoë\nMaximiliane\nAli');
  await guide.longStop('list preview', button(page, 'Add 5 students'));
  await tap(page, 'Zoë');
  await guide.stop('rename', dialog);
  await tap(page, 'Close');
  await choice(page, 'Grade 3').tap();
  await tap(page, 'Add 5 students');
  await guide.stop('choose pin', dialog);
  await typePin(page);
  await guide.stop('pin set', heading(page, 'Your PIN'));
  await tap(page, 'Done');
  await guide.stop('class added', shown(page, /^5 students added/));
  await tap(page, 'Lock and go Home', 'Ali', 'Edit');
  await guide.stop('level locked', button(page, 'Enter the PIN'));
  await tap(page, 'Back', 'Back', 'Adults’ area');
  await guide.stop('enter pin', dialog);
  for (let miss = 0; miss <= FREE_PIN_TRIES; miss++) {
    await typePin(page, '1111');
  }
  await guide.stop('too many tries', shown(page, /^Too many tries/));
  await tap(page, 'Forgot the PIN?');
  await guide.stop('forgot pin', button(page, /^Start the 24/));
  await tap(page, /^Start the 24/, 'Close');
  await guide.stop('home pin notice', button(page, 'Keep the PIN'));
}

export async function adults(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'class'});
  await guide.stop('home class', button(page, 'Play solo'));
  await tap(page, 'Adults’ area');
  await guide.longStop('overview', heading(page, 'Facts most missed'));
  await tap(page, 'Levels and teams');
  await choice(page, 'Everyone').tap();
  await guide.stop('pupils', button(page, 'Set level'));
  await tap(page, 'Set level');
  await guide.stop('group level', button(page, /^Save for/));
  await tap(page, 'Back', 'Set team');
  await guide.stop('group team', button(page, /^Save for/));
  await tap(page, 'Edit team');
  await guide.stop('edit team', page.getByRole('dialog'));
}

export async function activity(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  await createProfile(page, LONG_NAME, QUICK);
  await tap(page, 'Adults’ area', 'Activities');
  await guide.stop('none yet', heading(page, 'No activities yet'));
  await tap(page, 'New activity');
  await choice(page, '10').tap();
  await guide.longStop('new', button(page, 'Make the code'));
  await tap(page, 'Make the code');
  await guide.stop('whiteboard', page.getByTestId('code'));
  const code = (await page.getByTestId('code').textContent())!;
  await tap(page, 'Back', 'Back', 'Back');
  await enterCode(page, 'ABC');
  await guide.stop('wrong code', shown(page, /^That code isn’t quite right/));
  await tap(page, /^Multiplication/, new RegExp(`^${LONG_NAME}`));
  await earnPieces(page, 4);
  await guide.stop('game', openQuestion(page));
  await sendLink(page, linkTo(code));
  await guide.stop('link waits', page.getByRole('dialog'));
  await tap(page, 'Back to the game', 'Leave game');
  await guide.stop('who plays', shown(page, '4 of 10'));
  await tap(page, new RegExp(`^${LONG_NAME}`));
  await earnPieces(page, 6);
  await guide.stop('questions over', shown(page, /^All done/));
  await tap(page, 'Leave game');
  await guide.stop('done', button(page, 'Finish my puzzle'));
  await tap(page, 'Finish my puzzle');
  await solvePuzzle(page, 0);
  await guide.stop('summary', shown(page, /^Activity done!/));
  await tap(page, 'Next player', 'Back', 'Adults’ area', 'Activities');
  await guide.stop('list', button(page, /^Multiplication/));
  await tap(page, /^Multiplication/);
  await guide.longStop('results', shown(page, LONG_NAME));

  await tap(page, 'Back', 'Back', 'Back');
  await startSplit(page, [LONG_NAME, 'Sam']);
  await startFigure(page);
  await earnPieces(panelOf(page, 'Sam'), 1);
  await button(panelOf(page, LONG_NAME), 'Leave game').tap();
  await tap(page, 'Finish later');
  await sendLink(page, linkTo(code));
  await tap(page, /^Sam/);
  await guide.stop('a game waits', button(page, 'Start the activity'));

  await flip(page, classroomSwitch, 'offline');
  const empty = await guide.open({device: 'empty'});
  await enterCode(empty, 'act-7');
  await guide.stop('delayed', heading(empty, /on its way$/));
  await sendLink(empty, linkTo(code));
  await guide.stop('no profile', heading(empty, 'Make your profile first'));
}
