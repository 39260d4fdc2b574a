import type { IconName } from '../../../components/Icon';
import type { ColourName } from '../../../theme/colours';
import type { ExamSkill } from '../../../types/notes';

type SectionAppearance = { title: string; icon: IconName; colour: ColourName };

export const EXAM_SKILL_SECTIONS: Record<ExamSkill['section'], SectionAppearance> = {
  examiners: { title: 'What examiners look for', icon: 'text-box-search-outline', colour: 'blue' },
  sixMark: { title: 'How to answer 6-mark questions', icon: 'stairs-up', colour: 'violet' },
  tips: { title: 'Exam tips', icon: 'lightbulb-on-outline', colour: 'gold' },
};
