const DROP =
  'M24 1C31 10 41.5 19.5 41.5 30a17.5 17 0 0 1-35 0C6.5 19.5 17 10 24 1Z';
const VEINS =
  'M22.6 23.5a1.4 1.4 0 0 1 2.8 0v5.8l4.3-3.9a1.4 1.4 0 0 1 1.9 2.1l-6.2 5.6v8a1.4 1.4 0 0 1-2.8 0v-4.6l-5.9-5.6a1.4 1.4 0 0 1 1.9-2l4 3.7Z';

/** A drop with a leaf's veins cut out of it: an SVG path, 48 square, filled even-odd. */
export const MARK_PATH = DROP + VEINS;
