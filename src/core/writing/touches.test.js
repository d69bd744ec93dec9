import { touchDown, touchMoved, touchUp } from './touches.js';

const [PEN, PALM] = [0, 1];
const LINE = [
  [0.2, 0.3],
  [0.5, 0.3],
  [0.8, 0.3],
];
const DOT = [
  [0.2, 0.3],
  [0.24, 0.34],
];
const stroke = ([start, ...rest]) => [
  [touchDown, PEN, start],
  ...rest.map((point) => [touchMoved, PEN, point]),
  [touchUp, PEN],
];
const lands = [touchDown, PALM, [0.8, 0.9]];
const slides = [touchMoved, PALM, [0.7, 0.9]];
const rests = Array(12).fill(slides);
const lifts = [touchUp, PALM];

function strokesFrom(events) {
  let touches = [];
  return events.flatMap(([step, id, point]) => {
    const after = step(touches, id, point);
    touches = after.touches ?? after;
    return after.stroke ? [after.stroke] : [];
  });
}

test.each([
  ['a pen alone', stroke(LINE), [LINE]],
  [
    'a palm that lies there throughout',
    [lands, ...stroke(LINE), slides, ...stroke(DOT), lifts],
    [LINE, DOT],
  ],
  [
    'a palm that lands during the stroke',
    [...stroke(LINE).toSpliced(2, 0, lands, slides), lifts],
    [LINE],
  ],
  [
    'a palm that comes and goes during the stroke',
    stroke(LINE).toSpliced(2, 0, lands, slides, lifts),
    [LINE],
  ],
  [
    'a palm that slid further than the dot before it settled',
    [lands, ...rests, ...stroke(DOT), lifts],
    [DOT],
  ],
  [
    'a knuckle that taps before the pen has moved',
    stroke(LINE).toSpliced(1, 0, lands, lifts),
    [LINE],
  ],
])('%s gives only the pen’s strokes', (_, events, strokes) => {
  expect(strokesFrom(events)).toEqual(strokes);
});
