import { join } from 'node:path';
import { exitWithReason } from '../server/StartupError';
import { buildServer } from './serverBuild';

buildServer(join(__dirname, '../dist/server'))
  .then(() => console.log('The server is in dist/server.'))
  .catch(exitWithReason);
