import {PEEL_MS} from '../../../../src/config/rewards';
import {MISS_PAUSE_MS, RIGHT_PAUSE_MS} from '../../../../src/config/timing';
import {button, choice, shown} from '../device';
import {
  answerRightly,
  answerWrongly,
  earnPieces,
  openQuestion,
  panelOf,
  score,
  showPuzzle,
  solvePuzzle,
  startFigure,
  startSolo,
} from '../play';
import {createProfile} from '../profiles';
import {placePiece, placeTrayPieces, silhouette} from '../puzzle';
import {choosePlayers} from '../together';
import {heading, lingering, LONG_NAME, tap, type Guide} from './guide';

/** The fewest touches to a solved puzzle. */
export const QUICK = {mcOnly: true, help: 'turned'} as const;

export async function solo(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  await createProfile(page, LONG_NAME, {grade: 6, help: 'silhouette'});
  await tap(page, 'Play solo');
  await guide.stop('who plays', heading(page, 'Who’s playing?'));
  await tap(page, 'Maya');
  await guide.stop('picker', button(page, 'Surprise me'));
  await startFigure(page);
  await guide.stop('options', openQuestion(page));
  await lingering(page, MISS_PAUSE_MS, async () => {
    await answerWrongly(page);
    await guide.stop('miss', score(page));
  });
  await lingering(page, RIGHT_PAUSE_MS, async () => {
    await answerRightly(page);
    await guide.stop('right', score(page));
  });
  await placePiece(page);
  await tap(page, 'Leave game', 'Play solo', /^Maya/);
  await guide.stop('resume', button(page, 'Keep going'));
  await tap(page, 'Back', 'Back');

  await startSolo(page, {player: LONG_NAME});
  while (!(await page.getByTestId('pad').isVisible())) {
    await lingering(page, RIGHT_PAUSE_MS, async () => {
      await answerRightly(page);
    });
    await openQuestion(page).waitFor();
  }
  await guide.stop('pad', openQuestion(page));
  await lingering(page, MISS_PAUSE_MS, async () => {
    await answerWrongly(page);
    await guide.stop('miss large numbers', score(page));
  });
  await earnPieces(page);
  await guide.stop('full tray', openQuestion(page));
  await placePiece(page);
  for (const step of ['piece', 'place', 'turn']) {
    await tap(page, 'Hint');
    await guide.stop(`hint ${step}`, openQuestion(page));
  }
  await lingering(page, PEEL_MS, async () => {
    await placeTrayPieces(page);
    await guide.stop('solved', heading(page, 'A sticker for you!'));
  });
  await guide.longStop('summary', button(page, 'Next puzzle'));
}

export async function split(guide: Guide): Promise<void> {
  const page = await guide.open({sample: 'family'});
  await createProfile(page, LONG_NAME, {grade: 4});
  await tap(page, 'Play together');
  await guide.stop('together', button(page, 'Split screen'));
  await tap(page, 'Split screen');
  await choosePlayers(page, ['Maya', LONG_NAME]);
  await choice(page, 'Leo').tap();
  await guide.stop('third refused', shown(page, /^Only 2 players/));
  await tap(page, 'Pick a puzzle');
  await startFigure(page);
  await guide.stop('questions', openQuestion(page));
  const [near, far] = ['Maya', LONG_NAME].map(name => panelOf(page, name));
  await earnPieces(near, 2);
  await showPuzzle(near);
  await lingering(page, MISS_PAUSE_MS, async () => {
    await answerWrongly(far);
    await guide.stop('puzzle and miss', silhouette(near));
  });
  await earnPieces(near, 5);
  await guide.stop('full tray', openQuestion(near));
  await solvePuzzle(near, 0);
  await guide.stop('one finished', shown(page, /Cheer your friend on/));
  await button(far, 'Leave game').tap();
  await guide.stop('leave', page.getByRole('dialog'));
  await tap(page, 'End and see scores');
  await guide.longStop('summary', shown(page, 'Maya wins!'));
}
