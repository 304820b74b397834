export const MARK_GRID_SIZE = 100;

/** A filled outline: the two lobes and the cusp of a three-turn's tracing, which read as an E. */
export const MARK_PATH =
    'M84 17C76 7 62 4 49 7C35 10 25 19 25 30C25 38 30 43 38 46C23 50 13 60 13 72C13 87 28 96 46 95C62 94 77 86 87 71C75 81 61 86 48 86C35 86 26 80 26 71C26 59 42 49 68 46C48 44 37 38 37 29C37 21 44 15 54 13.5C64 12 75 13 84 17Z';
