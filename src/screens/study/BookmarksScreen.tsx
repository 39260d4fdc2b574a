import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { CardList } from '../../components/CardList';
import { Screen } from '../../components/Screen';
import { useContent } from '../../providers/ContentProvider';
import { useAppSelector } from '../../providers/StoreProvider';
import type { ScreenProps } from '../../types/routes';
import { NoteRow } from './NoteRow';

export function BookmarksScreen({ navigation }: ScreenProps<'Bookmarks'>): ReactElement {
  const { getNote } = useContent();
  const bookmarks = useAppSelector(state => state.bookmarks.items);
  // A note that is unstarred here stays listed until the screen closes, so the removal can be undone.
  const [initialBookmarks] = useState(bookmarks);
  const noteIds = new Set([...initialBookmarks, ...bookmarks].map(bookmark => bookmark.noteId));
  return (
    <Screen hasList header={<Header title="Bookmarks" onBack={navigation.goBack} />}>
      <CardList
        items={[...noteIds].flatMap(noteId => getNote(noteId) ?? [])}
        getKey={note => note.id}
        renderItem={note => <NoteRow note={note} showsTopic />}
        empty={
          <EmptyState
            title="No bookmarks yet"
            message="Tap the star on any note to keep it here for last-minute revision."
            actionLabel="Browse topics"
            onAction={() => navigation.popTo('Tabs', { screen: 'Study' })}
          />
        }
      />
    </Screen>
  );
}
