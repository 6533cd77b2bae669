import type { ResponseOf } from '@pacemark/domain/contract/index';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

type NextStep = NonNullable<ResponseOf<'GET /home'>['nextStep']>;

const STEP_COUNT = 4;
const STEPS: Record<
  NextStep['step'],
  { number: number; title: string; hint: string; action: string }
> = {
  create: {
    number: 1,
    title: 'Plan the work',
    hint: 'A plan is a few things to measure, each with a target and a weight.',
    action: 'Create a plan',
  },
  submit: {
    number: 1,
    title: 'Submit your plan',
    hint: 'It starts once it has been approved.',
    action: 'Open the plan',
  },
  approvePlan: {
    number: 2,
    title: 'Have the plan approved',
    hint: 'Nobody is above you, so you approve it yourself.',
    action: 'Open To-do',
  },
  report: {
    number: 3,
    title: 'Report your first progress',
    hint: 'Report a batch whenever you have done some of the work.',
    action: 'Open the plan',
  },
  approveReport: {
    number: 4,
    title: 'Have the report approved',
    hint: 'Only approved reports count towards progress.',
    action: 'Open To-do',
  },
};

/** Leads a newcomer, one step at a time, to their first approved report. */
export function NextStepCard({ step, planId, waitingFor }: NextStep) {
  const navigation = useNavigation();
  const { number, title, hint, action } = STEPS[step];
  function open() {
    if (planId === null) navigation.navigate('NewPlan');
    else if (step.startsWith('approve')) navigation.navigate('Tabs', { screen: 'Todos' });
    else navigation.navigate('Plan', { id: planId });
  }
  return (
    <Card accent="blue">
      <Text variant="label">
        Getting started · step {number} of {STEP_COUNT}
      </Text>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Text tone="quiet">{waitingFor ? `It is waiting for ${waitingFor}.` : hint}</Text>
      {!waitingFor && <Button flat primary label={action} className="mt-1" onPress={open} />}
    </Card>
  );
}
