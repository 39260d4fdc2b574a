import path from 'node:path';
import { listJsonFiles, readJsonFile } from '../../scripts/content/readContentFiles';

/** Returns an `[id, drawing]` pair for each file in `src/content/drawings`. */
export function readDrawings() {
  return listJsonFiles('drawings').map(file => [path.basename(file, '.json'), readJsonFile(file)]);
}
