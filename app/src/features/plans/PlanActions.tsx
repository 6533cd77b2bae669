import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useWrite } from '@/api/writes';
import { HandOverPlanButton, PendingHandover } from '@/features/handovers/Handover';
import { Decision } from '@/features/todos/Decision';
import { formatPercent } from '@/format/numbers';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/overlays';

/** The buttons for what the server says this viewer may do with the plan. */
export function PlanActions({ plan }: { plan: PlanDetail }) {
  const navigation = useNavigation();

  const submit = useWrite('POST /plans/:id/submit', { done: 'Submitted for approval.' });
  const withdraw = useWrite('POST /plans/:id/withdraw', { done: 'The plan is a draft again.' });
  const close = useWrite('POST /plans/:id/close', { done: 'Plan closed.' });
  const remove = useWrite('DELETE /plans/:id', { done: 'Plan deleted.' });
  const request = { params: { id: plan.id } };
  const may = (action: PlanDetail['actions'][number]) => plan.actions.includes(action);

  async function closeEarly() {
    const message = `It ends at ${formatPercent(plan.progress)} and takes no more reports. This cannot be undone.`;
    if (await confirm({ title: 'Close this plan?', message, action: 'Close plan' }))
      await close.send(request);
  }
  async function deletePlan() {
    const isSure = await confirm({
      title: 'Delete this plan?',
      message: 'This cannot be undone.',
      action: 'Delete plan',
    });
    if (isSure && (await remove.send(request))) navigation.goBack();
  }

  return (
    <View className="gap-3">
      {plan.todoId && <Decision todoId={plan.todoId} subject={plan.title} done="Plan approved." />}

      {may('submit') && (
        <Button
          primary
          label="Submit"
          busy={submit.isPending}
          onPress={() => submit.send(request)}
        />
      )}
      {plan.pendingHandover && <PendingHandover handover={plan.pendingHandover} />}
      <View className="flex-row flex-wrap gap-2">
        {may('edit') && (
          <Button
            label="Edit"
            flat
            className="grow"
            onPress={() => navigation.navigate('EditPlan', { id: plan.id })}
          />
        )}
        {may('withdraw') && (
          <Button
            label="Withdraw"
            flat
            className="grow"
            busy={withdraw.isPending}
            onPress={() => withdraw.send(request)}
          />
        )}
        {may('close') && (
          <Button label="Close" flat className="grow" busy={close.isPending} onPress={closeEarly} />
        )}
        {may('delete') && (
          <Button
            label="Delete"
            flat
            className="grow"
            busy={remove.isPending}
            onPress={deletePlan}
          />
        )}
        {may('handOver') && !plan.pendingHandover && <HandOverPlanButton plan={plan} />}
      </View>
    </View>
  );
}
