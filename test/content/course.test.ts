import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_RULES } from '../../scripts/content/contentRules';
import { countQuestions } from '../../scripts/content/countQuestions';
import { createContentIndex } from '../../scripts/content/createContentIndex';
import {
  CONTENT_DIRECTORY,
  readTopicFiles,
  readTopics,
} from '../../scripts/content/readContentFiles';

const allFiles = readTopics().map(readTopicFiles);

describe.each(allFiles.map(files => [files.topic.id, files]))('the %s topic', (_topicId, files) => {
  it.each(Object.entries(CONTENT_RULES))('%s', (_description, findViolations) => {
    expect(findViolations(files, allFiles)).toEqual([]);
  });
});

describe('the course', () => {
  const counts = countQuestions(allFiles.flatMap(files => files.questions));
  const sections = allFiles.flatMap(({ topic }) =>
    topic.subtopics.flatMap(subtopic => subtopic.sections),
  );

  it('has 124 sections', () => {
    expect(sections).toHaveLength(124);
  });

  it('has 80 sections for Combined Science Foundation', () => {
    expect(
      sections.filter(({ tier, course }) => tier === 'both' && course === 'both'),
    ).toHaveLength(80);
  });

  it('has each of the eight required practicals once', () => {
    const practicalIds = allFiles.flatMap(({ notes }) =>
      notes.flatMap(note => note.practicalId ?? []),
    );

    expect(practicalIds.sort()).toEqual(['rp1', 'rp2', 'rp3', 'rp4', 'rp5', 'rp6', 'rp7', 'rp8']);
  });

  it.each([
    ['questions', counts.total, 1000],
    ['numeric questions', counts.numeric, 150],
    ['ordering questions', counts.ordering, 60],
    ['questions with a figure', counts.withFigure, 150],
    ['written questions', allFiles.flatMap(files => files.writtenQuestions).length, 30],
    ['terms', allFiles.flatMap(files => files.terms).length, 300],
    [
      'note figures that are not tables',
      allFiles
        .flatMap(files => Object.values(files.figures))
        .filter(figure => figure.kind !== 'table').length,
      80,
    ],
  ])('has enough %s', (_name, count, minimumCount) => {
    expect(count).toBeGreaterThanOrEqual(minimumCount);
  });

  it.each(Object.entries(createContentIndex()))(
    'has an up-to-date %s (run `npm run content:index`)',
    (file, expectedText) => {
      expect(readFileSync(path.join(CONTENT_DIRECTORY, file), 'utf8')).toBe(expectedText);
    },
  );
});
