import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** The writing square's size until it has been laid out. */
const SIZE = 160;
/** As both native modules number them. The library's test helper sends no touch events. */
const EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Reports one finger to the writing square, at a place from 0 to 1. */
export function touch(phase, id, [x, y]) {
  const { handlerTag, detectorCallbacks } = getByGestureTestId('pen');
  const touches = [{ id, x: x * SIZE, y: y * SIZE }];
  return act(() =>
    detectorCallbacks.jsEventHandler({
      handlerTag,
      state: State.ACTIVE,
      eventType: EVENT_TYPES[phase],
      changedTouches: touches,
      allTouches: touches,
      numberOfTouches: touches.length,
    }),
  );
}

export async function drawStroke([start, ...rest], id = 0) {
  await touch('down', id, start);
  for (const point of rest) await touch('move', id, point);
  await touch('up', id, rest.at(-1) ?? start);
}
