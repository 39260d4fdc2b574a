import type { Drawing } from '../../src/types/drawings';
import type { Figure } from '../../src/types/figures';

const figureFiles = import.meta.glob<Record<string, Figure>>(
  '../../src/content/topics/*/figures.json',
  { eager: true, import: 'default' },
);
const questionFiles = import.meta.glob<{ id: string; figure?: Figure }[]>(
  [
    '../../src/content/topics/*/questions/*.json',
    '../../src/content/topics/*/written-questions.json',
  ],
  { eager: true, import: 'default' },
);
const drawingFiles = import.meta.glob<Drawing>('../../src/content/drawings/*.json', {
  eager: true,
  import: 'default',
});

type GalleryItem = {
  id: string;
  topicId: string;
  source: 'notes' | 'questions';
  figure: Figure;
};

function getTopicId(filePath: string): string {
  return /topics\/([^/]+)\//.exec(filePath)?.[1] ?? '';
}

export const GALLERY_ITEMS: GalleryItem[] = [
  ...Object.entries(figureFiles).flatMap(([filePath, figures]) =>
    Object.entries(figures).map(([id, figure]): GalleryItem => ({
      id,
      topicId: getTopicId(filePath),
      source: 'notes',
      figure,
    })),
  ),
  ...Object.entries(questionFiles).flatMap(([filePath, questions]) =>
    questions.flatMap(({ id, figure }): GalleryItem[] =>
      figure ? [{ id, topicId: getTopicId(filePath), source: 'questions', figure }] : [],
    ),
  ),
];

export function getDrawing(drawingId: string): Drawing | undefined {
  return drawingFiles[`../../src/content/drawings/${drawingId}.json`];
}
