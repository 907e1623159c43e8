import { join } from 'node:path';

// The server build keeps both at the same distance from its programs.
export const MIGRATIONS_FOLDER = join(__dirname, 'migrations');
export const FONTS_FOLDER = join(__dirname, '../assets/fonts');
