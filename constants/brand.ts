// The paper luggage tag from which the icon, the splash screen and the empty states are drawn.

/** SVG geometry in a square of `size` units. Draw it inside `transform`. */
export const LUGGAGE_TAG = {
  size: 120,
  transform: 'translate(-3 3) rotate(24 60 62)',
  bodyPath:
    'M51 26h18a7 7 0 0 1 5 2.1l11 11.3a7 7 0 0 1 2 4.9V100a8 8 0 0 1-8 8H41a8 8 0 0 1-8-8V44.3a7 7 0 0 1 2-4.9l11-11.3A7 7 0 0 1 51 26Z',
  eyelet: { cx: 60, cy: 41, r: 6 },
  stringPath: 'M60 41C57 30 48 22 51 13c2.5-7 13-7.5 15-0.5c1.2 4.5-1 9-2.5 13.5',
  addressLinesPath: 'M45 68h30M45 80h30M45 92h17',
} as const;
