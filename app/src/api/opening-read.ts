import { useEffect, useState } from 'react';
import { useIsOnline } from './connection';
import type { Read } from './queries';

/**
 * A read for a form to start from. It waits for the server's answer where there can be one, since
 * a form does not follow later reads, and then holds still, so that nothing typed is lost.
 */
export function useOpeningRead<Data>(read: Read<Data>): Read<Data> {
  const { refetch } = read;
  const isOnline = useIsOnline();
  const [hasAsked, setAsked] = useState(false);
  const [data, setData] = useState<Data>();
  useEffect(() => void refetch().then(() => setAsked(true)), [refetch]);
  if (data === undefined && read.data !== undefined && (hasAsked || !isOnline)) setData(read.data);
  return { ...read, data };
}
