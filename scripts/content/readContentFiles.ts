import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { topicSchema, type Topic, type TopicId } from '../../src/types/course';
import { figureSchema, type Figure } from '../../src/types/figures';
import {
  examSkillSchema,
  glossaryTermSchema,
  noteSchema,
  type ExamSkill,
  type GlossaryTerm,
  type Note,
} from '../../src/types/notes';
import {
  questionSchema,
  writtenQuestionSchema,
  type Question,
  type WrittenQuestion,
} from '../../src/types/questions';

export const CONTENT_DIRECTORY = path.resolve('src/content');

export type TopicFiles = {
  topic: Topic;
  notes: Note[];
  figures: Record<string, Figure>;
  terms: GlossaryTerm[];
  questions: Question[];
  writtenQuestions: WrittenQuestion[];
  schemaErrors: string[];
};

export type ExamSkillFiles = { examSkills: ExamSkill[]; schemaErrors: string[] };

/** Lists the JSON files of `directory` in course order, relative to the content directory. */
export function listJsonFiles(directory: string): string[] {
  const absoluteDirectory = path.join(CONTENT_DIRECTORY, directory);
  if (!existsSync(absoluteDirectory)) {
    return [];
  }
  return readdirSync(absoluteDirectory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort((left, right) => left.localeCompare(right, 'en', { numeric: true }))
    .map(fileName => `${directory}/${fileName}`);
}

export function readJsonFile(file: string): unknown {
  return JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, file), 'utf8'));
}

export function readTopics(): Topic[] {
  return v.parse(v.array(topicSchema), readJsonFile('topics.json'));
}

type FileReader = {
  schemaErrors: string[];
  readValidFile<Output>(schema: v.GenericSchema<unknown, Output>, file: string): Output | undefined;
  readItems<Item>(itemSchema: v.GenericSchema<unknown, Item>, files: string[]): Item[];
};

/** A missing file reads as empty; an invalid one is added to `schemaErrors`. */
function createFileReader(): FileReader {
  const schemaErrors: string[] = [];

  function readValidFile<Output>(
    schema: v.GenericSchema<unknown, Output>,
    file: string,
  ): Output | undefined {
    if (!existsSync(path.join(CONTENT_DIRECTORY, file))) {
      return undefined;
    }
    try {
      return v.parse(schema, readJsonFile(file));
    } catch (error) {
      schemaErrors.push(
        `${file}: ${v.isValiError(error) ? v.summarize(error.issues) : String(error)}`,
      );
      return undefined;
    }
  }

  function readItems<Item>(itemSchema: v.GenericSchema<unknown, Item>, files: string[]): Item[] {
    return files.flatMap(file => readValidFile(v.array(itemSchema), file) ?? []);
  }

  return { schemaErrors, readValidFile, readItems };
}

export function readExamSkillFiles(): ExamSkillFiles {
  const { schemaErrors, readItems } = createFileReader();
  return { examSkills: readItems(examSkillSchema, listJsonFiles('exam-skills')), schemaErrors };
}

export function readTopicFiles(topic: Topic): TopicFiles {
  const directory = getTopicDirectory(topic.id);
  const { schemaErrors, readValidFile, readItems } = createFileReader();
  return {
    topic,
    notes: readItems(noteSchema, listJsonFiles(`${directory}/notes`)),
    figures: readValidFile(v.record(v.string(), figureSchema), `${directory}/figures.json`) ?? {},
    terms: readItems(glossaryTermSchema, [`${directory}/terms.json`]),
    questions: readItems(questionSchema, listJsonFiles(`${directory}/questions`)),
    writtenQuestions: readItems(writtenQuestionSchema, [`${directory}/written-questions.json`]),
    schemaErrors,
  };
}

export function getTopicDirectory(topicId: TopicId): string {
  return `topics/${topicId}`;
}
