import { CONTENT_FILES } from '../../src/content/contentFiles';
import { createContent } from '../../src/content/createContent';

export const content = createContent(CONTENT_FILES);
