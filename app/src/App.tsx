import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { pressControlsWithSpace } from '@/ui/space-key';
import { ApiProvider } from './api/ApiProvider';
import { isMember, MemberContext } from './api/me';
import { useApi } from './api/queries';
import { useSession } from './api/session';
import { SignInScreen } from './features/auth/SignInScreen';
import { StandInBanner } from './features/auth/StandInBanner';
import { WelcomeScreen } from './features/auth/WelcomeScreen';
import { SignOutButton } from './features/settings/SignOutButton';
import { Navigator } from './navigation/Navigator';
import { fontAssets } from './theme/fonts';
import { ThemeRoot } from './theme/ThemeRoot';
import { OfflineBar } from './ui/OfflineBar';
import { OverlayHost } from './ui/OverlayHost';
import { Page } from './ui/Page';
import { Unloaded } from './ui/states';

void preventAutoHideAsync();
pressControlsWithSpace();

/** Signing in and joining come before the navigator, so a link survives them and then opens. */
function Gate() {
  const { account } = useSession();
  const me = useApi('GET /me', {}, { enabled: account !== null });
  if (account && me.data && isMember(me.data)) {
    return (
      <MemberContext value={me.data}>
        <Navigator />
      </MemberContext>
    );
  }
  return (
    <View role="main" className="flex-1">
      {!account && <SignInScreen />}
      {account && me.data && <WelcomeScreen me={me.data} />}
      {account && !me.data && (
        <Page title="Pacemark">
          <Unloaded read={me} />
          {(me.error || me.isWaitingForNetwork) && <SignOutButton />}
        </Page>
      )}
    </View>
  );
}

function Frame() {
  const { top, left, right } = useSafeAreaInsets();
  const { account } = useSession();
  useEffect(() => hideSplash(), []);
  return (
    <ThemeRoot>
      <View
        className="flex-1 bg-paper"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View key={account?.token} className="flex-1">
          <StandInBanner />
          <OfflineBar />
          <Gate />
        </View>
      </View>
      <OverlayHost />
    </ThemeRoot>
  );
}

export function App() {
  const [hasFonts, fontError] = useFonts(fontAssets);
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ApiProvider>{(hasFonts || fontError) && <Frame />}</ApiProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
