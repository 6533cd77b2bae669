import type { ScreenTable } from '../screen-table';

export type OutboxScreens = Record<never, never>;

export const outboxScreens: ScreenTable<OutboxScreens> = {};
