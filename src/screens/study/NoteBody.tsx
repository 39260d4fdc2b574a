import { useState, type ReactElement } from 'react';
import { TwoPanes } from '../../components/TwoPanes';
import { removeFencedBlocks } from '../../helpers/notes/fencedBlocks';
import { useContent } from '../../providers/ContentProvider';
import { NoteFigure } from './NoteFigure';
import { NoteMarkdown } from './NoteMarkdown';
import { TermSheet } from './TermSheet';
import { useSideFigureIds } from './useSideFigureIds';

/** A Markdown body whose key terms open in place. On a wide screen its figures move to a second pane. */
export function NoteBody({ body }: { body: string }): ReactElement {
  const { getTerm } = useContent();
  const [termId, setTermId] = useState<string>();
  const term = termId === undefined ? undefined : getTerm(termId);
  const sideFigureIds = useSideFigureIds(body);
  return (
    <>
      {sideFigureIds.length > 0 ? (
        <TwoPanes
          first={
            <NoteMarkdown body={removeFencedBlocks(body, ['figure'])} onTermPress={setTermId} />
          }
          second={sideFigureIds.map(id => (
            <NoteFigure key={id} figureId={id} />
          ))}
        />
      ) : (
        <NoteMarkdown body={body} onTermPress={setTermId} />
      )}
      {term && <TermSheet term={term} onClose={() => setTermId(undefined)} />}
    </>
  );
}
