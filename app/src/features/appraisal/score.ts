import type { Score } from '@pacemark/domain/contract/scores';
import { useState } from 'react';
import { useApi, type Read } from '@/api/queries';

/** A plan's score. Its `data` is `null` when there is none that I may see. */
export function useScore(planId: string, enabled = true): Read<Score | null> {
  const read = useApi('GET /plans/:id/score', { params: { id: planId } }, { enabled });
  // A refusal is forgotten while it is read again, which would close an open form.
  const [wasRefused, setRefused] = useState(false);
  if (read.error?.isPassing === false && !wasRefused) setRefused(true);
  return { ...read, data: read.data ?? (wasRefused ? null : undefined) };
}
