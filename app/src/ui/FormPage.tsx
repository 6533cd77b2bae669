import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '@/theme/layout';
import { BackBar, PageHeader, type HeaderProps } from './PageHeader';

const ROOM_FOR_ERROR = 40;

interface Props extends HeaderProps {
  children: ReactNode;
  /** The form's buttons. They stay in sight, above the keyboard too. */
  footer: ReactNode;
}

export function FormPage({ children, footer, ...header }: Props) {
  const column = useColumn('form');
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1 bg-paper">
      <BackBar width="form" closes />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_FOR_ERROR}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 pb-6 pt-2" style={column}>
          <PageHeader {...header} />
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          className="border-t border-well bg-paper pt-3"
          style={{ paddingBottom: bottom + 12 }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <View className="gap-2" style={column}>
            {footer}
          </View>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
