export const CATEGORIES = ["puzzle", "arcade", "word", "brain", "classic"];
export const DIFFICULTIES = ["easy", "medium", "hard"];
export const DIFFICULTY_MULTIPLIERS = { easy: 1, medium: 2, hard: 3 };
export const HINT_PENALTY_MS = 30_000;
