/** Fails when backend/openapi.json or the generated client differs from what the server's routes produce. */

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const CLIENT_DIRECTORY = 'src/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.join(CLIENT_DIRECTORY, fileName));
  return ['backend/openapi.json', ...clientPaths.sort()].map((filePath) => readFileSync(filePath, 'utf8')).join('\n');
}

const previousContent = readGeneratedFiles();
execSync('npm run -s api:generate', { stdio: 'inherit' });

if (readGeneratedFiles() !== previousContent) {
  console.error(`backend/openapi.json or ${CLIENT_DIRECTORY} was out of date and has been regenerated. Commit it.`);
  process.exitCode = 1;
}
