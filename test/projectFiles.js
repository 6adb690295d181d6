import fs from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '..', relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Lists the visible files below `directory`, relative to the project's root. */
export function listProjectFiles(directory) {
  return fs
    .readdirSync(resolveProjectPath(directory), { recursive: true })
    .map(entry => path.join(directory, entry))
    .filter(file => !path.basename(file).startsWith('.'))
    .filter(file => fs.statSync(resolveProjectPath(file)).isFile())
    .sort();
}
