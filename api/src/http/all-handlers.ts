import { attachmentHandlers } from '../attachments/routes.ts';
import { authHandlers } from '../auth/routes.ts';
import { commentHandlers } from '../comments/routes.ts';
import { feedHandlers } from '../feed/routes.ts';
import { handoverHandlers } from '../handovers/routes.ts';
import { insightHandlers } from '../insights/routes.ts';
import { libraryHandlers } from '../library/routes.ts';
import { meetingHandlers } from '../meetings/routes.ts';
import { orgHandlers } from '../orgs/routes.ts';
import { planHandlers } from '../plans/routes.ts';
import { reminderHandlers } from '../reminders/routes.ts';
import { reportHandlers } from '../reports/routes.ts';
import { scoreHandlers } from '../scores/routes.ts';
import { teamHandlers } from '../teams/routes.ts';
import { todoHandlers } from '../todos/routes.ts';
import type { Handlers } from './handlers.ts';

const serverHandlers = {
  'GET /health': async ({ services }) => {
    await services.store.db.selectFrom('organisations').select('id').limit(1).execute();
    return { status: 'ok' };
  },
  'GET /server': ({ services: { settings } }) => ({
    codesGoTo: settings.standIn ? 'standIn' : settings.codeSender.channel,
    sampleAccounts: settings.sampleAccounts,
  }),
} satisfies Handlers;

export const allHandlers = {
  ...serverHandlers,
  ...authHandlers,
  ...orgHandlers,
  ...teamHandlers,
  ...planHandlers,
  ...reportHandlers,
  ...scoreHandlers,
  ...handoverHandlers,
  ...todoHandlers,
  ...feedHandlers,
  ...commentHandlers,
  ...attachmentHandlers,
  ...libraryHandlers,
  ...meetingHandlers,
  ...reminderHandlers,
  ...insightHandlers,
};
