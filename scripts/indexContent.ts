import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createContentIndex } from './content/createContentIndex';
import { CONTENT_DIRECTORY } from './content/readContentFiles';

for (const [file, text] of Object.entries(createContentIndex())) {
  writeFileSync(path.join(CONTENT_DIRECTORY, file), text);
}
