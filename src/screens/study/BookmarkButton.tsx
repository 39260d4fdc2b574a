import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../providers/StoreProvider';
import { toggleBookmark } from '../../store/savedItemThunks';
import { selectIsBookmarked } from '../../store/selectors';
import type { Note } from '../../types/notes';

export function BookmarkButton({ note }: { note: Note }): ReactElement {
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => selectIsBookmarked(state, note.id));
  return (
    <IconButton
      label={`Bookmark ${note.title}`}
      icon={isBookmarked ? 'star' : 'star-outline'}
      colour={isBookmarked ? 'star' : 'textMuted'}
      isChecked={isBookmarked}
      onPress={() => dispatch(toggleBookmark(note.id))}
    />
  );
}
