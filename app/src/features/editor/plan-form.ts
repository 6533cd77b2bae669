import { addDays, periodOf } from '@pacemark/domain/calendar';
import { amount, weight } from '@pacemark/domain/contract/fields';
import {
  indicatorInput,
  planConflicts,
  planInput,
  type PlanDetail,
  type PlanInput,
} from '@pacemark/domain/contract/plans';
import { sumOf, weightScale } from '@pacemark/domain/decimal';
import { limits } from '@pacemark/domain/limits';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { Member } from '@/api/me';
import { namedPerson } from '@/features/organisation/pickers';
import { fromTyped, toTyped, typedNumber } from '@/format/numbers';
import { pickedEntry } from '@/ui/PickedField';

const fields = z.object({
  ...planInput.pick({ title: true, description: true, startDate: true, endDate: true }).shape,
  owner: pickedEntry,
  visibility: z.enum(['all', 'departments', 'people']),
  departments: z.array(pickedEntry),
  people: z.array(pickedEntry),
  indicators: z
    .array(indicatorInput.extend({ target: typedNumber(amount), weight: typedNumber(weight) }))
    .min(1, 'Add at least one indicator.')
    .max(limits.indicatorsPerPlan, `A plan has at most ${limits.indicatorsPerPlan} indicators.`),
});

export const planForm = fields.transform((values, context): PlanInput => {
  const { owner, visibility, departments, people, ...rest } = values;
  const plan: PlanInput = {
    ...rest,
    ownerId: owner.id,
    visibility: visibility === 'all' ? 'all' : 'partial',
    visibleDeptIds: visibility === 'departments' ? departments.map(({ id }) => id) : [],
    visibleUserIds: visibility === 'all' ? [] : people.map(({ id }) => id),
  };
  const conflicts =
    visibility === 'departments' && departments.length === 0
      ? [{ field: 'visibility', message: 'Choose at least one department.' }]
      : planConflicts(plan);
  for (const { field, message } of conflicts)
    context.addIssue({ code: 'custom', path: [field], message });
  return plan;
});

export type PlanValues = z.input<typeof planForm>;
export type IndicatorValues = PlanValues['indicators'][number];
export type PlanForm = UseFormReturn<PlanValues, unknown, PlanInput>;

export const typedWeights = (indicators: IndicatorValues[]) =>
  indicators.map((each) => fromTyped(each.weight) ?? 0);

/** The weight to offer one more indicator: what the others leave, if that is enough. */
export function remainingWeight(indicators: IndicatorValues[]): string {
  const used = sumOf(typedWeights(indicators), weightScale.toScaled);
  const remaining = weightScale.fromScaled(weightScale.toScaled(100) - used);
  return remaining >= 1 ? toTyped(remaining) : '';
}

export const blankIndicator = (weight: string): IndicatorValues => ({
  name: '',
  unit: '',
  target: '',
  weight,
});

/** A new plan runs to the end of the quarter, or of the next when this one is nearly over. */
const SHORTEST_DEFAULT_DAYS = 14;

export const newPlanValues = (me: Member): PlanValues => ({
  title: '',
  description: '',
  owner: namedPerson(me),
  startDate: me.membership.today,
  endDate: periodOf(addDays(me.membership.today, SHORTEST_DEFAULT_DAYS), 'quarter').endDate,
  visibility: 'all',
  departments: [],
  people: [],
  indicators: [blankIndicator('100')],
});

export const valuesOfPlan = (plan: PlanDetail): PlanValues => ({
  title: plan.title,
  description: plan.description,
  owner: { id: plan.ownerId, name: plan.ownerName },
  startDate: plan.startDate,
  endDate: plan.endDate,
  visibility:
    plan.visibility === 'all' ? 'all' : plan.visibleDepts.length > 0 ? 'departments' : 'people',
  departments: plan.visibleDepts,
  people: plan.visibleUsers.map(namedPerson),
  indicators: plan.indicators.map(({ libraryId, name, unit, target, weight }) => ({
    libraryId,
    name,
    unit,
    target: toTyped(target),
    weight: toTyped(weight),
  })),
});
