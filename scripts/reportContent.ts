import { QUESTION_TEMPLATES } from '../src/helpers/templates/questionTemplates';
import { CONTENT_RULES } from './content/contentRules';
import { countQuestions } from './content/countQuestions';
import { findExamSkillErrors } from './content/findExamSkillErrors';
import {
  readExamSkillFiles,
  readTopicFiles,
  readTopics,
  type TopicFiles,
} from './content/readContentFiles';

function countContent(topicFiles: TopicFiles[]): Record<string, number> {
  return {
    notes: topicFiles.flatMap(({ notes }) => notes.filter(note => note.kind === 'note')).length,
    figures: topicFiles.flatMap(({ figures }) => Object.keys(figures)).length,
    terms: topicFiles.flatMap(({ terms }) => terms).length,
    written: topicFiles.flatMap(({ writtenQuestions }) => writtenQuestions).length,
    ...countQuestions(topicFiles.flatMap(({ questions }) => questions)),
    templates: QUESTION_TEMPLATES.filter(({ topicId }) =>
      topicFiles.some(({ topic }) => topic.id === topicId),
    ).length,
  };
}

const requestedTopicIds = process.argv.slice(2);
const allFiles = readTopics().map(readTopicFiles);
const reportedFiles = allFiles.filter(
  ({ topic }) => requestedTopicIds.length === 0 || requestedTopicIds.includes(topic.id),
);

console.table({
  ...Object.fromEntries(reportedFiles.map(files => [files.topic.id, countContent([files])])),
  all: countContent(reportedFiles),
});

for (const files of reportedFiles) {
  for (const violation of Object.values(CONTENT_RULES).flatMap(rule => rule(files, allFiles))) {
    console.error(`${files.topic.id}: ${violation}`);
    process.exitCode = 1;
  }
}

if (requestedTopicIds.length === 0) {
  for (const violation of findExamSkillErrors(readExamSkillFiles(), allFiles)) {
    console.error(`exam-skills: ${violation}`);
    process.exitCode = 1;
  }
}
