import type { CourseLevel, TopicId } from './course';
import type { QuizLength } from './quizSetup';

/** A teacher's choices. */
export type ClassQuizSetup = {
  topicId: TopicId;
  subtopicIds: string[];
  level: CourseLevel;
  length: QuizLength;
};

/** `code` is in its canonical form, whatever was typed. */
export type ClassQuiz = ClassQuizSetup & { code: string; questionIds: string[] };

export type ClassCodeError =
  | { kind: 'empty' | 'tooShort' | 'tooLong' | 'mistyped' | 'otherEdition' }
  | { kind: 'invalidCharacter'; character: string };
