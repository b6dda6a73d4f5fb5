// Upright gloves on a grid 120 wide, with the wrist at y = 132. Each shape is a
// list of layers from back to front, and `kind` selects the paint of a layer.

export const HAND_LAYERS = {
  rock: [
    { kind: "glove", d: "M42 134L26 70H106V92C106 112 98 126 84 134Z" },
    {
      kind: "shade",
      d: "M104 88C105 111 97 124 83 132H56C76 127 88 117 90 105Q66 110 47 100V88Z",
    },
    { kind: "glove", d: "M85 62c1-14 23-13 22 1l-1 23c-1 14-22 13-22-1z" },
    { kind: "glove", d: "M64 54c0-15 23-15 23 0l-1 33c0 15-22 15-22 0z" },
    { kind: "glove", d: "M19 58c-1-15 22-16 23-1l2 27H22z" },
    { kind: "glove", d: "M41 52c0-15 23-15 23 0v32H42z" },
    {
      kind: "glove",
      d: "M42 134C27 126 12 108 12 90Q12 73 30 72Q46 72 61 76C76 80 73 99 58 98L44 96",
    },
    { kind: "crease", d: "M44 96Q56 104 55 118" },
    {
      kind: "knuckle",
      d: "M27 57q3-4 7-1M49 51q3.5-4 7 0M72 53q3.5-4 7 0M93 61q3.5-3 6 1",
    },
  ],
  paper: [
    {
      kind: "glove",
      d: "M42 134C32 128 25 119 19 109L3 87C-4 76 10 64 20 74L32 88L21 34C18 19 39 15 42 29L49 63L49.5 16C49.5 1 71.5 1 71.5 16L71 62L77 25C79.5 10 100 14 98 28L90 69L100 48C105 35 123 42 118 55L104 93C100 112 96 126 84 134Z",
    },
    {
      kind: "shade",
      d: "M115 58L102 93C98 111 94 124 83 132H52C77 126 89 112 95 93Z",
    },
    { kind: "crease", d: "M32 88Q55 95 55 118M60 86Q74 82 88 90" },
    { kind: "knuckle", d: "M31 50l7-1.5M57 39h7M82 46l7 1" },
  ],
  scissors: [
    {
      kind: "glove",
      d: "M42 134L31 78L9 29C3 14 24 5 30 19L48 59L59 15C63-1 85 5 82 20L73 66L104 80V96C103 114 97 126 84 134Z",
    },
    {
      kind: "shade",
      d: "M102 92C102 113 95 124 83 132H56C75 128 86 119 88 109Q68 113 50 104V92Z",
    },
    { kind: "glove", d: "M86 74c1-13 21-12 20 1l-1 16c-1 13-21 12-20-1z" },
    { kind: "glove", d: "M65 66c1-14 23-13 22 1l-1 25c-1 14-23 13-22-1z" },
    {
      kind: "glove",
      d: "M42 134C29 127 17 112 17 95Q17 79 34 78Q49 78 63 81C78 84 76 103 61 102L47 100",
    },
    { kind: "crease", d: "M47 100Q58 107 57 119" },
    {
      kind: "knuckle",
      d: "M25 43l7-3M63 36l7 1.5M73 65q3.5-3 7 1M93 73q3-3 6 1",
    },
  ],
};

export const CUFF_PATH = "M40 129h46c10 0 10 17 0 17h-46c-10 0-10-17 0-17z";
export const SLEEVE_PATH = "M39 142h48l9 178h-66z";
export const SLEEVE_STRIPES_PATH = "M40 158h46l.5 10h-47zM39 180h48l.5 10h-49z";
