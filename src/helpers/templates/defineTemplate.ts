import { topicIdSchema, type TopicId } from '../../types/course';
import type { NumericQuestion, QuestionTemplate } from '../../types/questions';
import { createSeededRandom, type SeededRandom } from '../random/seededRandom';
import { completeDraft, type QuestionDraft } from './completeDraft';

const MAX_DRAW_COUNT = 200;

type TemplateDefinition = Pick<
  NumericQuestion,
  'id' | 'specRef' | 'noteId' | 'practicalId' | 'difficulty'
> &
  Partial<Pick<NumericQuestion, 'tier' | 'course' | 'assessmentObjective'>> & {
    /** Returns `undefined` to reject the drawn values and draw again. */
    createDraft(random: SeededRandom): QuestionDraft | undefined;
  };

/** The second number of a specRef is the topic's position in the course. */
function getTopicId(specRef: string): TopicId {
  const topicId = topicIdSchema.options[Number(specRef.split('.')[1]) - 1];
  if (topicId === undefined) {
    throw new RangeError(`specRef is in no topic: ${specRef}`);
  }
  return topicId;
}

/** By default a template is an application question for both tiers and both courses. */
export function defineTemplate({
  createDraft,
  tier = 'both',
  course = 'both',
  assessmentObjective = 2,
  ...tags
}: TemplateDefinition): QuestionTemplate {
  const summary = { ...tags, topicId: getTopicId(tags.specRef), tier, course };
  return {
    ...summary,
    isTemplate: true,
    createQuestion(seed) {
      const id = `${summary.id}:${seed}`;
      const random = createSeededRandom(id);
      for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
        const draft = createDraft(random);
        const body = draft && completeDraft(draft);
        if (body) {
          return { ...summary, id, type: 'numeric', assessmentObjective, ...body };
        }
      }
      throw new Error(`question ${id} has no valid draft in ${MAX_DRAW_COUNT} draws`);
    },
  };
}
