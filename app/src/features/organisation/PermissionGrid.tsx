import type { ResponseOf } from '@pacemark/domain/contract/index';
import { FIXED_PERMISSION, type Permission, type Role } from '@pacemark/domain/permissions';
import { Pressable, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Tick } from '@/ui/Tick';
import { PERMISSION_LABELS, ROLE_LABELS } from './role-labels';

export type Matrix = ResponseOf<'GET /roles'>['items'];

const SHOWN = Object.keys(PERMISSION_LABELS) as Permission[];
const CELL = 'min-h-11 flex-1 items-center gap-1 pt-1';
/** Five columns must fit a phone, whatever the text size. */
const LARGEST_SCALE = 1.1;

function Cell({ role, isHeld, onPress }: { role: Role; isHeld: boolean; onPress?: () => void }) {
  const name = ROLE_LABELS[role];
  const caption = (
    <Text
      variant="small"
      tone={isHeld ? 'ink' : 'quiet'}
      maxFontSizeMultiplier={LARGEST_SCALE}
      className="text-center"
    >
      {name.replace(' administrator', '\nadmin')}
    </Text>
  );
  if (!onPress) {
    return (
      <View accessible role="img" aria-label={`${name}: ${isHeld ? 'yes' : 'no'}`} className={CELL}>
        <Icon name={isHeld ? 'check' : 'minus'} size={24} tone={isHeld ? 'ink' : 'quiet'} />
        {caption}
      </View>
    );
  }
  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={isHeld}
      className={`${CELL} active:opacity-60`}
      onPress={onPress}
    >
      <Tick checked={isHeld} />
      {caption}
    </Pressable>
  );
}

interface Props {
  matrix: Matrix;
  /** Without it, the grid is read-only. */
  onToggle?: (role: Role, permission: Permission) => void;
}

/** A row for each permission, and a column for each role. */
export function PermissionGrid({ matrix, onToggle }: Props) {
  return (
    <RowGroup>
      {SHOWN.map((permission) => {
        const { title, detail } = PERMISSION_LABELS[permission];
        const toggle = permission === FIXED_PERMISSION ? undefined : onToggle;
        return (
          <View key={permission} role="group" aria-label={title} className="gap-0.5 pt-1">
            <Text strong>{title}</Text>
            <Text variant="detail">{detail}</Text>
            <View className="-mx-2 flex-row pt-1.5">
              {matrix.map(({ role, perms }) => (
                <Cell
                  key={role}
                  role={role}
                  isHeld={perms.includes(permission)}
                  onPress={toggle && (() => toggle(role, permission))}
                />
              ))}
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}
