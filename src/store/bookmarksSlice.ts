import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bookmark, LearnerData } from '../types/learnerData';

const initialState: LearnerData['bookmarks'] = { items: [] };

export const bookmarksSlice = createSlice({
  name: 'bookmarks',
  initialState,
  reducers: {
    addBookmark(bookmarks, { payload }: PayloadAction<Bookmark>) {
      bookmarks.items.unshift(payload);
    },
    removeBookmark(bookmarks, { payload: noteId }: PayloadAction<string>) {
      bookmarks.items = bookmarks.items.filter(bookmark => bookmark.noteId !== noteId);
    },
  },
});

export const { addBookmark, removeBookmark } = bookmarksSlice.actions;
