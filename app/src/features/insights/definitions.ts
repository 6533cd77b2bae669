import { SILENT_DAYS } from '@pacemark/domain/pace';

/** Each figure in one sentence. */
export const DEFINITIONS = {
  Progress: 'The plain average of the running plans that you can see; only approved reports count.',
  'Even pace': 'Where a plan would be today if the same share of it were done every day.',
  Gap: 'Progress less even pace, in points.',
  'At this pace': 'Where a plan ends if each indicator keeps its rate; shown after its first week.',
  Done: 'At 100%.',
  'On track': 'Ahead of an even pace, or at most 10 points behind it.',
  Behind: 'More than 10 and at most 25 points behind an even pace.',
  'At risk': 'More than 25 points behind an even pace.',
  Silent: `Unfinished, with no report for ${SILENT_DAYS} days or more.`,
  'Needs attention': 'Running plans that are behind, at risk or silent, the worst gap first.',
  Bars: 'The fill is approved progress, the hatching waits for approval, and the tick is where an even pace would be today.',
  Average: 'The plans that ran in a week, each as it stood at the end of that week.',
  Work: 'The average change of the plans that also ran the week before.',
  'Plans starting or ending': 'The rest of the change, such as a fall when new plans start at 0.',
  Lines: 'The small line is the weekly average over 12 weeks.',
  Indicators: 'What is done, capped at each plan’s target, as a share of all the targets.',
  Grouping: 'Library indicators are added up across plans; hand-typed ones stand alone.',
  Waiting: 'Reports that nobody has decided yet, and that do not count until someone does.',
  'Time to decide': 'The median time from sending to decision, over the last 28 days.',
  Delivered: 'The average progress of the plans that end in the period.',
  Reached: 'Plans that end in the period and are at 100%.',
  Provisional: 'A plan is still active or has a report waiting, so the results can change.',
  Score: 'Only final scores count, and an unscored plan is not a zero.',
  Unscored: 'No score has been sent yet; a draft counts as unscored.',
  Sent: 'The score becomes final when the member replies, or after 3 days.',
  Scorers:
    'The median of score less progress, for anyone with five or more final scores for others.',
};
export type Term = keyof typeof DEFINITIONS;
