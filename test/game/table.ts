import {findTangram} from '../../src/config/catalogue';
import {TEAM_COLORS} from '../../src/config/teams';
import {boardOf, playerOf, receiversFor} from '../../src/game';
import {missingKinds, openSlots} from '../../src/tangram';
import {derivedId} from '../../src/utils/ids';
import {oneOf} from '../../src/utils/random';

export const idOf = name => derivedId(name);

export const [RED, BLUE] = ['Red', 'Blue'].map(name => ({
  id: idOf(name),
  name,
  color: TEAM_COLORS[name.toLowerCase()],
}));

export const child = name => ({
  profileId: idOf(name),
  name,
  avatar: {shape: 0, skin: 0, hair: 0, color: '#38B6FF', accessory: 0},
});

export const answer = (profileId, correct = true) => ({
  type: 'earn',
  profileId,
  correct,
  ms: 1000,
});

export const kindsHeld = (state, profileId) =>
  playerOf(state, profileId).held.map(({piece}) => piece);

export const slotsFor = (state, profileId, kind) =>
  openSlots(
    findTangram(state.game.tangramId),
    boardOf(state, profileId).placed,
  ).filter(({piece}) => piece === kind);

/** Drops the player's oldest piece into the slot that `pick` chooses. */
export function drop(state, profileId, pick = slots => slots[0]) {
  const [{id, piece}] = playerOf(state, profileId).held;
  const placement = pick(slotsFor(state, profileId, piece));
  return {type: 'place', profileId, pieceId: id, placement};
}

export function gift(state, from, to, kind) {
  const {id} = playerOf(state, from).held.find(({piece}) => piece === kind);
  return {type: 'givePiece', from, to, piece: kind, pieceId: id};
}

export function earnPieces(match, profileId, count) {
  for (let earned = 0; earned < count; earned++) {
    match.send(answer(profileId));
  }
}

export function fillBoard(match, profileId, upTo = 7, pick = undefined) {
  const {placed} = boardOf(match.getState(), profileId);
  for (let count = placed.length; count < upTo; count++) {
    match.send(answer(profileId));
    match.send(drop(match.getState(), profileId, pick));
  }
}

/** Something a child might do next, given what their device shows. */
export function anyMove(state, profileId, random) {
  const {held} = playerOf(state, profileId);
  const roll = random();
  if (held.length === 0 || roll < 0.35) {
    return answer(profileId, random() < 0.85);
  }
  const {piece} = oneOf(held, random);
  const receiver = oneOf(receiversFor(state, profileId, piece), random);
  return receiver && roll < 0.55
    ? gift(state, profileId, receiver.profileId, piece)
    : drop(state, profileId, slots => oneOf(slots, random));
}

/** What is wrong with the pieces of a state: nothing, if all is well. */
export function pieceFaults(state) {
  const ids = state.players.flatMap(({held}) => held.map(({id}) => id));
  const overfull = state.players.filter(({profileId, held}) => {
    const pieces = [...boardOf(state, profileId).placed, ...held];
    return missingKinds(pieces).length !== 7 - pieces.length;
  });
  return [
    ...(new Set(ids).size < ids.length ? ['a piece is doubled'] : []),
    ...overfull.map(({name}) => `${name} holds a piece with no slot`),
  ];
}

/** Pieces that left every tray, unplaced, though their holder still had room for them. */
export function piecesLost(before, after) {
  const kept = after.players.flatMap(({held}) => held.map(({id}) => id));
  return before.players.flatMap(({profileId, held, piecesPlaced}) =>
    held
      .filter(
        ({id, piece}) =>
          !kept.includes(id) &&
          missingKinds([
            ...boardOf(after, profileId).placed,
            ...playerOf(after, profileId).held,
          ]).includes(piece),
      )
      .slice(playerOf(after, profileId).piecesPlaced - piecesPlaced),
  );
}
