import {useLayoutEffect, useMemo} from 'react';
import {
  PointerType,
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DRAG_LIFT, DRAG_START} from '../../config/puzzle';
import {PRESS_SLOP} from '../../config/touch';
import {useSteadyCallback} from '../../hooks/useSteadyCallback';
import type {Point} from '../../tangram/pieces';
import {tileIdAt, type TouchTarget} from './spots';

/** The piece being carried, and where its centroid is. */
export interface Grip extends Point {
  id: string;
}

export type TileTouch =
  | {type: 'tap'; id?: string; finger: Point}
  | {type: 'pickUp' | 'cancel'; id: string}
  | {type: 'drop'; id: string; finger: Point; centre: Point; strayed: boolean};

interface Press {
  pointer: number;
  start: Point;
  id?: string;
  /** Whether the finger has ever gone too far for a clumsy tap. */
  strayed: boolean;
}

/**
 * Follows one finger over the puzzle, on the UI thread. It reads raw touches,
 * which are in the view's own coordinates even when the view is upside down,
 * and which tell the carrying finger from a resting palm.
 */
export function useTileTouches(
  targets: readonly TouchTarget[],
  onTouch: (touch: TileTouch) => void,
  onTouching?: (touching: boolean) => void,
): {gesture: PanGesture; grip: SharedValue<Grip | null>} {
  const report = useSteadyCallback(onTouch);
  const reportTouching = useSteadyCallback((touching: boolean) =>
    onTouching?.(touching),
  );
  const reachable = useSharedValue(targets);
  const press = useSharedValue<Press | null>(null);
  const grip = useSharedValue<Grip | null>(null);
  useLayoutEffect(() => {
    reachable.value = targets;
  }, [reachable, targets]);

  const config = useMemo(() => {
    const follow = ({changedTouches, pointerType}: GestureTouchEvent) => {
      'worklet';
      const pressed = press.value;
      const touch = changedTouches.find(({id}) => id === pressed?.pointer);
      if (!pressed || !touch) {
        return undefined;
      }
      const {id, start} = pressed;
      const travel = Math.hypot(touch.x - start.x, touch.y - start.y);
      const strayed = pressed.strayed || travel > PRESS_SLOP;
      if (strayed && !pressed.strayed) {
        press.value = {...pressed, strayed};
      }
      if (id !== undefined && (grip.value || travel > DRAG_START)) {
        if (!grip.value) {
          scheduleOnRN(report, {type: 'pickUp', id});
        }
        const lift = pointerType === PointerType.MOUSE ? 0 : DRAG_LIFT;
        grip.value = {id, x: touch.x, y: touch.y - lift};
      }
      return {id, strayed, finger: {x: touch.x, y: touch.y}};
    };
    const letGo = () => {
      'worklet';
      press.value = null;
      grip.value = null;
    };
    const cancel = () => {
      'worklet';
      if (grip.value) {
        scheduleOnRN(report, {type: 'cancel', id: grip.value.id});
      }
      letGo();
    };
    return {
      minDistance: DRAG_START,
      onBegin: () => {
        'worklet';
        scheduleOnRN(reportTouching, true);
      },
      onFinalize: () => {
        'worklet';
        scheduleOnRN(reportTouching, false);
      },
      onTouchesDown: ({changedTouches, pointerType}: GestureTouchEvent) => {
        'worklet';
        // The library reports Enter and Space as touches, but a handle has answered them.
        if (pointerType === PointerType.KEY) {
          return;
        }
        for (const {id: pointer, x, y} of changedTouches) {
          const holding = press.value?.id;
          if (!reachable.value.some(({id}) => id === holding)) {
            const id = tileIdAt(reachable.value, {x, y});
            grip.value = null;
            press.value = {pointer, start: {x, y}, id, strayed: false};
          }
        }
      },
      onTouchesMove: follow,
      onTouchesUp: (event: GestureTouchEvent) => {
        'worklet';
        const lifted = follow(event);
        if (!lifted) {
          return;
        }
        if (grip.value) {
          const {id, x, y} = grip.value;
          scheduleOnRN(report, {...lifted, type: 'drop', id, centre: {x, y}});
        } else if (!lifted.strayed) {
          scheduleOnRN(report, {...lifted, type: 'tap'});
        }
        letGo();
      },
      onTouchesCancel: cancel,
    };
  }, [grip, press, reachable, report, reportTouching]);

  return {gesture: usePanGesture(config), grip};
}
