import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { estimateReadingMinutes } from '../../helpers/notes/readableNotes';
import { useAppNavigation } from '../../providers/useAppNavigation';
import { useSectionNotes } from './useSectionNotes';

export function SectionNotes({ specRef }: { specRef: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const notes = useSectionNotes(specRef);
  if (notes.length === 0) {
    return null;
  }
  return (
    <Section title="Want to read first?" isMinor>
      <ListCard>
        {notes.map(note => (
          <ListRow
            key={note.id}
            title={note.title}
            subtitle={`${estimateReadingMinutes(note)} min`}
            leading={<IconTile icon="book-open-page-variant-outline" />}
            onPress={() => navigation.navigate('Note', { noteId: note.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
