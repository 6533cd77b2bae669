import type { PlanDetail } from '@pacemark/domain/contract/plans';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { ReportSheet } from './ReportSheet';

/** An open sheet outlasts the plan's close, so that what was typed is not lost. */
export function ReportButton({ plan }: { plan: PlanDetail }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {plan.actions.includes('report') && (
        <Button primary icon="trending-up" label="Report progress" onPress={() => setOpen(true)} />
      )}
      {isOpen && <ReportSheet plan={plan} onClose={() => setOpen(false)} />}
    </>
  );
}
