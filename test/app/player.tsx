import {act, fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {PointerType, State} from 'react-native-gesture-handler';
import {DRAG_LIFT} from '../../src/config/puzzle';
import {wait} from './device';

/** The `eventType` of gesture-handler's touch events, which it does not export. */
const TOUCH = {down: 1, move: 2, up: 3};

const PRESSABLE = /button|radio/;

export const button = name => screen.queryByRole(PRESSABLE, {name});

/** Sends what the native side would to the gesture that the view lies in. */
async function gesture(view, events) {
  let detector = view;
  while (!detector.props.handlerTags) {
    detector = detector.parent;
  }
  const {handlerTags, onGestureHandlerEvent} = detector.props;
  for (const event of events) {
    await act(async () =>
      onGestureHandlerEvent({handlerTag: handlerTags[0], ...event}),
    );
  }
  await wait();
}

/** Taps the first control with each label in turn. */
export async function tap(...labels) {
  const states = [State.UNDETERMINED, State.BEGAN, State.ACTIVE, State.END];
  for (const label of labels) {
    const control = screen
      .getAllByLabelText(label)
      .find(view => view.props.accessible);
    expect(control).toBeVisible();
    await gesture(
      control,
      states.slice(1).map((state, step) => ({
        state,
        oldState: states[step],
        handlerData: {pointerType: PointerType.TOUCH},
      })),
    );
  }
}

/** Fingers that lift together are all heard before the next render. */
export async function tapTogether(...names) {
  const buttons = names.map(name => screen.getByRole(PRESSABLE, {name}));
  act(() => buttons.forEach(each => fireEvent(each, 'accessibilityAction')));
  await wait();
}

/** A double tap with VoiceOver on. */
export async function activate(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityTap');
  await wait();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

function middleOf(view) {
  const {left, top, width, height} = StyleSheet.flatten(view.props.style);
  return {x: left + width / 2, y: top + height / 2};
}

function stroke(view, from, to = from) {
  return gesture(
    view,
    [
      [TOUCH.down, from],
      [TOUCH.move, to],
      [TOUCH.up, to],
    ].map(([eventType, point]) => {
      const touches = [{id: 0, ...point}];
      return {
        eventType,
        pointerType: PointerType.TOUCH,
        changedTouches: touches,
        allTouches: touches,
      };
    }),
  );
}

/** For a player whose questions are sums with options. */
export async function answer({rightly}) {
  const asked = screen.getByLabelText(/ plus .*\?$/).props['aria-label'];
  const [first, second] = asked.match(/\d+/g).map(Number);
  const right = asked.startsWith('What is') ? first + second : second - first;
  await tap(rightly ? String(right) : new RegExp(`^(?!${right}$)\\d+$`));
}

/** For a player whose pieces arrive turned. Touching one shows its places. */
export async function placePiece() {
  const piece = screen.getByLabelText(/in the tray$/);
  const pose = piece.props['aria-label'].replace(', in the tray', '');
  await stroke(piece, middleOf(piece));
  const {x, y} = middleOf(
    screen.getAllByLabelText(new RegExp(`^Put it .*: ${pose}$`))[0],
  );
  await stroke(piece, middleOf(piece), {x, y: y + DRAG_LIFT});
}
