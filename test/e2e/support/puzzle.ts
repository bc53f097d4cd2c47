import {expect, type Locator} from '@playwright/test';
import {TANGRAMS} from '../../../src/config/catalogue';
import {DRAG_LIFT} from '../../../src/config/puzzle';
import words from '../../../src/i18n/locales/en/puzzle.json';
import {
  arrangementsOf,
  boundsOf,
  centroidOf,
  distanceBetween,
  guidingSlots,
  isSameSlot,
  looksTheSame,
  type Arrangement,
  type Point,
  type Pose,
} from '../../../src/tangram';
import {correctionFor} from '../../../src/tangram/aim';
import {
  PIECE_KINDS,
  type PieceKind,
  type Placement,
  type Tangram,
} from '../../../src/types/tangram';
import {button, type Scope} from './device';
import {middleOf, touch, type Finger, type Spot} from './touch';

/** A puzzle as it lies on the screen. */
export interface BoardView {
  tangram: Tangram;
  /** Where a point of the figure is on the page. */
  spotOf(point: Point): Spot;
  /** Where a finger must be for the piece it carries to be centred on a point. */
  fingerFor(point: Point): Spot;
}

function named(kind: PieceKind | undefined, where: string): {name: RegExp} {
  return {
    name: new RegExp(
      `^${kind ? words.pieces[kind] : '.*'}, turned .*, (${where})`,
    ),
  };
}

export function trayPieces(scope: Scope, kind?: PieceKind): Locator {
  return scope.getByRole('button', named(kind, 'in the tray'));
}

export function loosePieces(scope: Scope, kind?: PieceKind): Locator {
  return scope.getByRole('button', named(kind, 'loose'));
}

export function heldPieces(scope: Scope, kind?: PieceKind): Locator {
  return scope.getByRole('button', named(kind, 'in the tray|loose'));
}

export function placedPieces(scope: Scope, kind?: PieceKind): Locator {
  return scope.getByRole('img', named(kind, 'in place'));
}

export function silhouette(scope: Scope): Locator {
  return scope.getByRole('img', {name: /^Silhouette: /});
}

function poseIn(label: string): Pose {
  return {
    piece: PIECE_KINDS.find(kind => label.startsWith(words.pieces[kind]))!,
    rotation: Number(/turned (\d+)°/.exec(label)![1]),
    flipped: label.includes('flipped'),
  };
}

async function labelOf(element: Locator): Promise<string> {
  return (await element.getAttribute('aria-label'))!;
}

export async function readBoard(scope: Scope): Promise<BoardView> {
  const shape = silhouette(scope);
  const name = /^Silhouette: (.*)\. \d/.exec(await labelOf(shape))![1];
  const tangram = TANGRAMS.find(figure => figure.name === name)!;
  const box = (await shape.boundingBox())!;
  const facing = await shape.evaluate(element => {
    let sign = 1;
    for (let at: Element | null = element; at; at = at.parentElement) {
      sign *= Math.sign(new DOMMatrix(getComputedStyle(at).transform).a);
    }
    return sign;
  });
  const {x, y, width, height} = boundsOf(tangram.targets);
  const unit = (facing * box.width) / width;
  const spotOf = (point: Point): Spot => ({
    x: box.x + box.width / 2 + (point.x - x - width / 2) * unit,
    y: box.y + box.height / 2 + (point.y - y - height / 2) * unit,
  });
  return {
    tangram,
    spotOf,
    fingerFor: point => ({
      ...spotOf(point),
      y: spotOf(point).y + facing * DRAG_LIFT,
    }),
  };
}

/** The slots that the pieces on the board are seen to fill. */
export async function readPlaced(
  scope: Scope,
  {tangram, spotOf}: BoardView,
): Promise<Placement[]> {
  const seen = await placedPieces(scope).all();
  return Promise.all(
    seen.map(async piece => {
      const pose = poseIn(await labelOf(piece));
      const middle = await middleOf(piece);
      const offBy = (slot: Placement): number =>
        distanceBetween(spotOf(centroidOf(slot)), middle);
      return arrangementsOf(tangram)
        .flat()
        .filter(slot => looksTheSame(slot, pose))
        .sort((a, b) => offBy(a) - offBy(b))[0];
    }),
  );
}

/** Taps a control, and waits for the piece to answer. */
async function tapToChange(control: Locator, piece: Locator): Promise<void> {
  const before = await labelOf(piece);
  const finger = await touch(control.page(), await middleOf(control));
  await finger.lift();
  await expect(piece).not.toHaveAttribute('aria-label', before);
}

export async function selectPiece(piece: Locator): Promise<void> {
  if (!(await labelOf(piece)).endsWith('selected')) {
    await tapToChange(piece, piece);
  }
}

/** Turns and flips a piece in the tray until it looks like the pose. */
export async function posePiece(
  scope: Scope,
  piece: Locator,
  wanted: Pose,
): Promise<void> {
  for (;;) {
    const pose = poseIn(await labelOf(piece));
    if (looksTheSame(pose, wanted)) {
      return;
    }
    await selectPiece(piece);
    const step = correctionFor(pose, wanted);
    await tapToChange(
      step === 'tap' ? piece : button(scope, words.tools[step]),
      piece,
    );
  }
}

/** Carries a piece to a point of the figure, and keeps the finger down. */
export async function carryPiece(
  piece: Locator,
  board: BoardView,
  to: Point,
): Promise<Finger> {
  const finger = await touch(piece.page(), await middleOf(piece));
  // By way of the figure's corner, since a short move alone would be a tap.
  await finger.moveTo(board.fingerFor(boundsOf(board.tangram.targets)), 1);
  await finger.moveTo(board.fingerFor(to), 2);
  return finger;
}

export interface PlaceOptions {
  /** The first piece in the tray, unless given. */
  kind?: PieceKind;
  /** One that agrees with the board, unless given. */
  arrangement?: Arrangement;
}

/** Turns a tray piece to fit a slot and carries it there. Lifting the finger snaps it. */
export async function holdOverSlot(
  scope: Scope,
  {kind, arrangement}: PlaceOptions = {},
): Promise<Finger> {
  const piece = trayPieces(scope, kind).first();
  const pose = poseIn(await labelOf(piece));
  const board = await readBoard(scope);
  const placed = await readPlaced(scope, board);
  const slots = (arrangement ?? guidingSlots(board.tangram, placed)).filter(
    slot =>
      slot.piece === pose.piece &&
      !placed.some(other => isSameSlot(other, slot)),
  );
  const slot = slots.find(other => looksTheSame(other, pose)) ?? slots[0];
  await posePiece(scope, piece, slot);
  return carryPiece(piece, board, centroidOf(slot));
}

/** Drags one piece from the tray into place. */
export async function placePiece(
  scope: Scope,
  options: PlaceOptions = {},
): Promise<void> {
  const finger = await holdOverSlot(scope, options);
  const held = await heldPieces(scope).count();
  await finger.lift();
  await expect(heldPieces(scope).nth(held - 1)).toBeHidden();
}

/** Drags every piece now in the tray into place. */
export async function placeTrayPieces(
  scope: Scope,
  arrangement?: Arrangement,
): Promise<void> {
  do {
    await placePiece(scope, {arrangement});
  } while ((await trayPieces(scope).count()) > 0);
}
