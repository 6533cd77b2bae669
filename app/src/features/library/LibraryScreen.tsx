import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { WithParams } from '@/navigation/screen-table';
import { Choice } from '@/ui/Chips';
import { IndicatorShelf } from './IndicatorShelf';
import { TemplateShelf } from './TemplateShelf';

const SHELVES = [
  { value: 'indicators', label: 'Indicators' },
  { value: 'templates', label: 'Plan templates' },
] as const;
type ShelfName = (typeof SHELVES)[number]['value'];
export type LibraryParams = { show?: ShelfName } | undefined;

export function LibraryScreen({ route }: WithParams<LibraryParams>) {
  const navigation = useNavigation<NavigationProp<{ Library: LibraryParams }>>();
  const shown = route.params?.show === 'templates' ? 'templates' : 'indicators';
  const Shelf = shown === 'templates' ? TemplateShelf : IndicatorShelf;
  return (
    <Shelf title="Indicator library">
      <Choice<ShelfName>
        label="Show"
        options={SHELVES}
        value={shown}
        onChange={(show) => navigation.setParams({ show })}
      />
    </Shelf>
  );
}
