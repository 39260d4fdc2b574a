import type { Question } from '../../src/types/questions';
import {
  content,
  enterAnswer,
  fillField,
  getShownQuestion,
  playQuestions,
  pressControl,
} from '../support/previewActions';
import type { Step } from './journey';

type Name = string | RegExp;

export function pressButton(name: Name): Step {
  return page => pressControl(page, name);
}

export function pressFirst(role: Parameters<typeof pressControl>[2] & string, name?: Name): Step {
  return page => page.getByRole(role, { name }).first().click();
}

export function pressRadio(name: Name): Step {
  return page => pressControl(page, name, 'radio');
}

export function pressCheckbox(name: Name): Step {
  return page => pressControl(page, name, 'checkbox');
}

export function pressSwitch(name: Name): Step {
  return page => pressControl(page, name, 'switch');
}

export function openTab(name: string): Step {
  return page => pressControl(page, name, 'tab');
}

export function goBack(): Step {
  return pressButton(/^Back$/);
}

export function closeSheet(): Step {
  return pressButton(/^Close$/);
}

export function typeText(label: Name, text: string): Step {
  return page => fillField(page, label, text);
}

export function typeQuery(label: string, query: string): Step {
  return page => page.getByLabel(label).fill(query);
}

export function waitForText(text: Name): Step {
  return page => page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function answerQuestions(results: boolean[]): Step {
  return page => playQuestions(page, results);
}

export function checkAnswer(isCorrect: boolean): Step {
  return async page => {
    await enterAnswer(page, isCorrect);
    await pressControl(page, /^Check$/);
  };
}

/** Starts from any tab. */
export function openNote(noteId: string): Step {
  return async page => {
    const title = content.getNote(noteId)?.title ?? noteId;
    await pressControl(page, 'Study', 'tab');
    await page.getByLabel('Search notes').fill(title);
    await page.getByRole('button').filter({ hasText: title }).first().click();
  };
}

/** Returns the note in which the largest share of the questions satisfies `isMatch`. */
function findNoteId(isMatch: (question: Question) => boolean): string {
  const matchesByNote = new Map<string, boolean[]>();
  for (const { id, noteId } of content.listQuestionSummaries()) {
    const question = content.getQuestion(id);
    const isBankMatch = question !== undefined && isMatch(question);
    matchesByNote.set(noteId, [...(matchesByNote.get(noteId) ?? []), isBankMatch]);
  }
  const [bestNote] = [...matchesByNote]
    .map(([noteId, matches]) => ({
      noteId,
      share: matches.filter(Boolean).length / matches.length,
    }))
    .sort((first, second) => second.share - first.share);
  if (!bestNote?.share) {
    throw new Error(`No bank question satisfies isMatch ${String(isMatch)}`);
  }
  return bestNote.noteId;
}

/** Starts from any tab, and works through a note's questions until one satisfies `isMatch`. */
export function openQuestion(isMatch: (question: Question) => boolean): Step {
  return async page => {
    await openNote(findNoteId(isMatch))(page);
    await pressControl(page, 'Try a question');
    while (!isMatch(await getShownQuestion(page))) {
      await checkAnswer(true)(page);
      await pressControl(page, 'Try another');
    }
  };
}
