import type { RequestOf, RouteKey } from '@pacemark/domain/contract/index';
import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';
import { download } from '@/api/client';
import { saveCsv } from '@/api/files/save-csv';
import { useMe } from '@/api/me';
import { useColors } from '@/theme/colors';
import { IconButton } from '@/ui/Button';
import { showToast } from '@/ui/overlays';

/** Few enough characters for a file system to take, whatever the script. */
const NAME_LENGTH = 48;

const slugOf = (text: string) =>
  [...text.replace(/[\s/\\:*?"<>|%#.,]+/g, ' ').trim()]
    .slice(0, NAME_LENGTH)
    .join('')
    .replaceAll(' ', '-');

interface Props<Key extends RouteKey> {
  /** The team or person that the table is about. */
  subject: string;
  /** What its rows are: "people". */
  rows: string;
  route: Key;
  request: RequestOf<Key>;
}

/** Saves all of a table's rows as CSV: a download on the web, the share sheet on a phone. */
export function ExportButton<Key extends RouteKey>({ subject, rows, route, request }: Props<Key>) {
  const { today } = useMe().membership;
  const { ink } = useColors();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const query = { ...(request as { query?: object }).query, format: 'csv' };
      const bytes = await download(route, { ...request, query });
      await saveCsv(`${slugOf(subject)}-${rows}-${today}.csv`, bytes);
    },
    gcTime: 0,
    onError: ({ message }) => showToast(message, 'failure'),
  });
  return isPending ? (
    <View className="h-11 w-11 justify-center">
      <ActivityIndicator aria-label="Exporting" color={ink} />
    </View>
  ) : (
    <IconButton icon="download" label={`Export ${rows} as CSV`} onPress={() => mutate()} />
  );
}
