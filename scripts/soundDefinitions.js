// A sound is a list of voices. A voice glides from `frequency` to `endFrequency`
// (Hz) over `duration`, `start` seconds in; "noise" is low-passed at its frequency.

const C4 = 261.63;
const getPitch = (semitones) => C4 * 2 ** (semitones / 12);

const createGlide = (frequency, endFrequency, duration, fields) => ({
  timbre: "pure",
  start: 0,
  gain: 0.5,
  frequency,
  endFrequency,
  duration,
  ...fields,
});

const createNoise = (frequency, endFrequency, duration, gain = 0.5) =>
  createGlide(frequency, endFrequency, duration, { timbre: "noise", gain });

/** Plays `semitoneList` (above middle C) one note every `interval` seconds. */
const createMelody = (semitoneList, interval, duration, timbre = "bell") =>
  semitoneList.map((semitones, index) =>
    createGlide(getPitch(semitones), getPitch(semitones), duration, {
      timbre,
      start: index * interval,
      gain: 0.36,
    })
  );

const createPadTone = (semitones) => createMelody([semitones], 0, 0.36, "reed");

export const SOUNDS = {
  tap: [createGlide(620, 820, 0.06, { gain: 0.32 })],
  key: [createGlide(900, 700, 0.04, { gain: 0.26 })],
  move: [createGlide(480, 640, 0.09, { timbre: "bell" })],
  slide: [createNoise(700, 2000, 0.09, 0.35)],
  rotate: [createGlide(520, 900, 0.06, { gain: 0.3 })],
  flip: [
    createNoise(1200, 4000, 0.06, 0.3),
    createGlide(420, 760, 0.07, { gain: 0.25 }),
  ],
  drop: [createGlide(340, 130, 0.13), createNoise(2200, 500, 0.05, 0.3)],
  undo: [createGlide(700, 380, 0.13, { gain: 0.35 })],
  hint: createMelody([19, 26, 31], 0.06, 0.18),
  merge: createMelody([12, 19], 0.04, 0.12),
  collect: [
    createGlide(380, 900, 0.08),
    createGlide(700, 1200, 0.08, { start: 0.06, gain: 0.3 }),
  ],
  bonus: createMelody([16, 19, 24, 28], 0.055, 0.18),
  correct: createMelody([16, 24], 0.09, 0.22),
  incorrect: createMelody([3, -1], 0.11, 0.17, "reed"),
  invalid: createMelody([-3, -3], 0.08, 0.07, "reed"),
  clear: [
    ...createMelody([12, 16, 19, 24], 0.045, 0.16),
    createNoise(1500, 6000, 0.2, 0.15),
  ],
  pop: [createGlide(900, 220, 0.07), createNoise(6000, 1500, 0.05)],
  bounce: [createGlide(330, 300, 0.05, { gain: 0.35 })],
  paddle: [createGlide(440, 520, 0.08, { timbre: "bell" })],
  brick: [
    createGlide(880, 990, 0.07, { timbre: "bell", gain: 0.35 }),
    createNoise(5000, 2500, 0.03, 0.2),
  ],
  bumper: [createGlide(260, 700, 0.07), ...createMelody([24], 0, 0.14)],
  flipper: [createGlide(240, 150, 0.05), createNoise(2500, 900, 0.04, 0.3)],
  launch: [
    createGlide(200, 900, 0.2, { gain: 0.35 }),
    createNoise(600, 3500, 0.2, 0.25),
  ],
  hit: [
    createGlide(520, 160, 0.12, { timbre: "bell" }),
    createNoise(3000, 700, 0.05, 0.35),
  ],
  explosion: [createNoise(2400, 120, 0.45, 0.9), createGlide(160, 50, 0.3)],
  miss: [createGlide(480, 190, 0.28, { timbre: "reed", gain: 0.36 })],
  meow: [
    createGlide(560, 880, 0.16, { timbre: "reed", gain: 0.3 }),
    createGlide(880, 560, 0.24, { timbre: "reed", gain: 0.3, start: 0.09 }),
  ],
  tick: createMelody([12], 0, 0.09),
  start: createMelody([24], 0, 0.2),
  turn: createMelody([14, 21], 0.07, 0.13),
  tone1: createPadTone(7),
  tone2: createPadTone(12),
  tone3: createPadTone(16),
  tone4: createPadTone(19),
  win: createMelody([12, 16, 19, 24], 0.1, 0.36),
  lose: createMelody([7, 4, 0], 0.16, 0.3, "reed"),
  draw: createMelody([9, 14, 9], 0.12, 0.24),
  record: createMelody([12, 16, 19, 24, 19, 24, 28, 31], 0.1, 0.42),
};
