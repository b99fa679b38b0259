import { FINISHED_TICKETS } from './finished.js';
import { LONG_RUNNER_TICKETS } from './longRunners.js';
import { OWNER_APPROVAL_TICKETS } from './ownerApprovals.js';
import { THIS_WEEK_TICKETS } from './thisWeek.js';
import { TODAY_TICKETS } from './today.js';

// `actor` is a key of USERS. A step's `action` names a handler in seedTickets.js, and its `party`
// names the thread: a key of USERS or PROVIDERS, or 'internal'.
// Oldest first, so that ticket numbers rise with time.
export const TICKETS = [
  ...FINISHED_TICKETS,
  ...LONG_RUNNER_TICKETS,
  ...OWNER_APPROVAL_TICKETS,
  ...THIS_WEEK_TICKETS,
  ...TODAY_TICKETS,
].sort((first, second) => first.time - second.time);

// The fake translator's table. Every text is model-written and model-translated.
export const PHRASES = TICKETS.flatMap(({ title, text, steps }) => [
  title,
  text,
  ...steps.flatMap(step => step.text ?? []),
]);
