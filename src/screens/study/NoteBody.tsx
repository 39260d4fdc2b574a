import { useState, type ReactElement } from 'react';
import { TwoPanes } from '../../components/TwoPanes';
import { useLayout } from '../../components/useLayout';
import { listFencedBlocks, removeFencedBlocks } from '../../helpers/notes/fencedBlocks';
import { useContent } from '../../providers/ContentProvider';
import { NoteFigure } from './NoteFigure';
import { NoteMarkdown } from './NoteMarkdown';
import { TermSheet } from './TermSheet';

/** A Markdown body whose key terms open in place. On a wide screen its figures move to a second pane. */
export function NoteBody({ body }: { body: string }): ReactElement {
  const { getTerm } = useContent();
  const { isWide } = useLayout();
  const [termId, setTermId] = useState<string>();
  const term = termId === undefined ? undefined : getTerm(termId);
  const sideFigures = isWide ? listFencedBlocks(body).filter(block => block.name === 'figure') : [];
  return (
    <>
      {sideFigures.length > 0 ? (
        <TwoPanes
          first={
            <NoteMarkdown body={removeFencedBlocks(body, ['figure'])} onTermPress={setTermId} />
          }
          second={sideFigures.map(({ text }) => (
            <NoteFigure key={text} figureId={text} />
          ))}
        />
      ) : (
        <NoteMarkdown body={body} onTermPress={setTermId} />
      )}
      {term && <TermSheet term={term} onClose={() => setTermId(undefined)} />}
    </>
  );
}
