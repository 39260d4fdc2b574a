import { readFileSync } from 'node:fs';

/** Returns the file's text without XML comments, which could otherwise satisfy an assertion. */
export function readProjectFile(filePath) {
  return readFileSync(filePath, 'utf8').replace(/<!--.*?-->/gs, '');
}
