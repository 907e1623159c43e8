import { writeFileSync } from 'node:fs';
import { describeApi, OPENAPI_FILE } from './openApi';

writeFileSync(OPENAPI_FILE, describeApi());
