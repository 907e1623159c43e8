import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from './openApi';

test('the OpenAPI file is current; `npm run openapi` rewrites it', () => {
  expect(readFileSync(OPENAPI_FILE, 'utf8') === describeApi()).toBe(true);
});
