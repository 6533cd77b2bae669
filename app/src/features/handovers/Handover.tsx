import type { Handover } from '@pacemark/domain/contract/handovers';
import type { PlanDetail } from '@pacemark/domain/contract/plans';
import type { Department, User } from '@pacemark/domain/contract/teams';
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api/writes';
import { PersonPicker } from '@/features/organisation/pickers';
import { Button, TextButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Picks a person and offers them the plan or team. Nothing changes until they accept. */
function useOffer(
  route: 'POST /plans/:id/handover' | 'POST /departments/:id/handover',
  id: string,
) {
  const [isPicking, setPicking] = useState(false);
  const offer = useWrite(route, { done: 'Offered. It is theirs once they accept.' });
  return {
    isPicking,
    button: { busy: offer.isPending, onPress: () => setPicking(true) },
    picker: {
      title: 'Hand over to',
      onPick: (person: User) => void offer.send({ params: { id }, body: { toUserId: person.id } }),
      onClose: () => setPicking(false),
    },
  };
}

export function HandOverPlanButton({ plan }: { plan: PlanDetail }) {
  const { isPicking, button, picker } = useOffer('POST /plans/:id/handover', plan.id);
  return (
    <>
      <Button flat label="Hand over plan" className="grow" {...button} />
      {isPicking && (
        <PersonPicker {...picker} exceptId={plan.ownerId} only={{ seesPlanId: plan.id }} />
      )}
    </>
  );
}

export function HandOverTeamButton({ team }: { team: Department }) {
  const { isPicking, button, picker } = useOffer('POST /departments/:id/handover', team.id);
  return (
    <>
      <Button flat label="Hand over team" className="grow" {...button} />
      {isPicking && <PersonPicker {...picker} exceptId={team.leaderId} />}
    </>
  );
}

export function PendingHandover({ handover }: { handover: Handover }) {
  const withdraw = useWrite('POST /handovers/:id/withdraw', { done: 'Handover withdrawn.' });
  return (
    <View>
      <Notice accent="sand" icon="repeat">
        Offered to {handover.to.displayName}, who has not answered yet.
      </Notice>
      {handover.canWithdraw && (
        <TextButton
          label="Withdraw handover"
          onPress={() => withdraw.send({ params: { id: handover.id } })}
        />
      )}
    </View>
  );
}
