import { v7 } from 'uuid';

/** Ids rise with time, so that sorting by id sorts by creation. */
export const newId = (): string => v7();
