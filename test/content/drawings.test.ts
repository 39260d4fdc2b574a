import * as v from 'valibot';
import { readTopicFiles, readTopics } from '../../scripts/content/readContentFiles';
import { drawLabels } from '../../src/helpers/drawings/drawLabels';
import { drawPart } from '../../src/helpers/drawings/drawPart';
import { FONTS } from '../../src/theme/typography';
import { drawingSchema } from '../../src/types/drawings';
import { readDrawings } from '../support/readDrawings';
import { readGlyphWidths } from '../support/readGlyphWidths';

const MAX_ELEMENT_COUNT = 60;
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const GLYPH_WIDTHS = {
  regular: readGlyphWidths(FONTS.regular),
  semiBold: readGlyphWidths(FONTS.semiBold),
};
const DRAWINGS = readDrawings();

function drawShapes(drawing, replacements) {
  return [...drawing.parts.flatMap(drawPart), ...drawLabels(drawing.labels, replacements)];
}

function measureTextBoxes(drawing, replacements) {
  return drawShapes(drawing, replacements)
    .filter(shape => shape.kind === 'text')
    .map(({ text, x, y, anchor, font, fontSize }) => {
      const width = [...text].reduce(
        (sum, character) => sum + GLYPH_WIDTHS[font][character] * fontSize,
        0,
      );
      const left = x - width * ANCHOR_FRACTIONS[anchor];
      const [top, bottom] = [y - fontSize * 0.76, y + fontSize * 0.21];
      return { text, font, left, right: left + width, top, bottom };
    });
}

function findClippedText(drawing, replacements) {
  const [width, height] = drawing.size;
  return measureTextBoxes(drawing, replacements)
    .filter(box => box.left < 0 || box.top < 0 || box.right > width || box.bottom > height)
    .map(box => box.text);
}

function isOverlapping(first, second) {
  return (
    Math.max(first.left, second.left) < Math.min(first.right, second.right) &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom)
  );
}

describe.each(DRAWINGS)('%s', (_id, drawing) => {
  it('matches the schema', () => {
    expect(v.safeParse(drawingSchema, drawing).issues).toBeUndefined();
  });

  it('has unique label ids', () => {
    const ids = drawing.labels.map(label => label.id);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it('keeps its text inside the canvas', () => {
    expect(findClippedText(drawing)).toEqual([]);
  });

  it('has no overlapping text', () => {
    const boxes = measureTextBoxes(drawing);

    const overlapping = boxes.filter(box =>
      boxes.some(other => other !== box && isOverlapping(box, other)),
    );

    expect(overlapping.map(box => box.text)).toEqual([]);
  });

  it('uses only characters that the font has', () => {
    const missingCharacters = measureTextBoxes(drawing).flatMap(({ text, font }) =>
      [...text].filter(character => !(character in GLYPH_WIDTHS[font])),
    );

    expect(missingCharacters).toEqual([]);
  });

  it('produces finite coordinates', () => {
    const pathData = drawShapes(drawing).map(shape => shape.d);

    expect(pathData.join('')).not.toMatch(/NaN|Infinity/);
  });

  it(`needs at most ${MAX_ELEMENT_COUNT} SVG elements`, () => {
    expect(drawShapes(drawing).length).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
  });
});

describe('replacement labels in the course', () => {
  const drawingsById = Object.fromEntries(DRAWINGS);
  const figures = readTopics()
    .map(readTopicFiles)
    .flatMap(files => [
      ...Object.values(files.figures),
      ...[...files.questions, ...files.writtenQuestions].map(question => question.figure),
    ])
    .filter(figure => figure?.kind === 'diagram' && figure.labels);

  it('name only label ids that their drawing has', () => {
    const unknownIds = figures.flatMap(({ drawingId, labels }) =>
      Object.keys(labels)
        .filter(id => !drawingsById[drawingId].labels.some(label => label.id === id))
        .map(id => `${drawingId}: ${id}`),
    );

    expect(unknownIds).toEqual([]);
  });

  it('stay inside the canvas', () => {
    const clippedText = figures.flatMap(({ drawingId, labels }) =>
      findClippedText(drawingsById[drawingId], labels).map(text => `${drawingId}: ${text}`),
    );

    expect(clippedText).toEqual([]);
  });
});
