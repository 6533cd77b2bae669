import { LibraryScreen, type LibraryParams } from '@/features/library/LibraryScreen';
import type { ScreenTable } from '../screen-table';

export type LibraryScreens = {
  Library: LibraryParams;
};

export const libraryScreens: ScreenTable<LibraryScreens> = {
  Library: { component: LibraryScreen, path: 'library', title: 'Indicator library' },
};
