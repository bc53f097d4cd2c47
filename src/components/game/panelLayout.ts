import {SPACE, TOUCH_SIZE} from '../../config/tokens';
import type {Size} from '../../hooks/useMeasuredSize';

export interface PanelLayout {
  /** The puzzle is under the question, beside it, or shown in its place. */
  arrangement: 'stacked' | 'beside' | 'toggled';
  gap: number;
  deskWidth: number;
  cardHeight: number;
  answersHeight: number;
  /** Zero where there is no room for the cat. */
  catSize: number;
}

/** The least that holds a bar, a card, two rows of keys and a full board. */
const STACKED_HEIGHT = 516;
/** Below this, the board needs every point to keep the panel's whole width. */
const TIGHT_HEIGHT = 560;
/** From here on the question stops growing and the board takes the rest. */
const ROOMY_HEIGHT = 1000;
const BESIDE_WIDTH = 680;
const LEAST_CARD = 52;
const LEAST_ANSWERS = 2 * TOUCH_SIZE + SPACE.xs;
const LEAST_CAT = 72;

function catIn(room: number): number {
  return room >= LEAST_CAT ? Math.min(Math.floor(room), 240) : 0;
}

function stacked({width, height}: Size): PanelLayout {
  const growth = Math.min(
    1,
    Math.max(0, height - TIGHT_HEIGHT) / (ROOMY_HEIGHT - TIGHT_HEIGHT),
  );
  const cardHeight = Math.round(LEAST_CARD + 80 * growth ** 1.1);
  return {
    arrangement: 'stacked',
    gap: Math.round(SPACE.xs + SPACE.sm * growth),
    deskWidth: width,
    cardHeight,
    answersHeight: Math.round(LEAST_ANSWERS + 56 * growth),
    catSize: catIn(Math.min(cardHeight, width * 0.21)),
  };
}

function beside({width, height}: Size): PanelLayout {
  const gap = height < STACKED_HEIGHT ? SPACE.sm : SPACE.md;
  const room = height - TOUCH_SIZE - 2 * gap;
  const answersHeight = Math.min(Math.round(room * 0.6), 280);
  const cardHeight = Math.min(room - answersHeight, 170);
  return {
    arrangement: 'beside',
    gap,
    deskWidth: Math.min(Math.max(Math.round(width * 0.4), 330), 480),
    cardHeight,
    answersHeight,
    catSize: catIn(room - answersHeight - cardHeight - 2 * gap),
  };
}

function toggled({width, height}: Size): PanelLayout {
  const gap = height < 340 ? SPACE.xs : SPACE.sm;
  const room = height - TOUCH_SIZE - 2 * gap;
  const answersHeight = Math.max(Math.round(room * 0.58), LEAST_ANSWERS);
  return {
    arrangement: 'toggled',
    gap,
    deskWidth: width,
    cardHeight: room - answersHeight,
    answersHeight,
    catSize: 0,
  };
}

/** How one player's share of the screen is divided. Nothing in it scrolls. */
export function panelLayout(size: Size): PanelLayout {
  if (size.width >= BESIDE_WIDTH && size.width > size.height) {
    return beside(size);
  }
  return size.height >= STACKED_HEIGHT ? stacked(size) : toggled(size);
}
