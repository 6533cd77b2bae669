import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { MemberContext } from '@/api/me';
import { queryClient } from '@/api/query-client';
import { sessionStore } from '@/api/session';
import { ThemeRoot } from '@/theme/ThemeRoot';
import { OverlayHost } from '@/ui/OverlayHost';
import { hideToast } from '@/ui/overlays';
import { me } from './records';

// No timer may outlive a test, or Jest waits for it.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export const SERVER = 'http://127.0.0.1:4700';
export const navigation = createNavigationContainerRef();

/** An answer that is a refusal. */
export const refusal = (status: number, detail: string, errors = []) =>
  Response.json({ status, detail, errors }, { status });

/**
 * Answers the app's requests from `answers`, keyed as `'POST /plans'`: a body, a `Response`, or a
 * function of the request's body. Returns the list of requests made, which grows.
 */
export function serve(answers: Record<string, any>) {
  const requests: { line: string; url: string; body: any; headers: any }[] = [];
  globalThis.fetch = jest.fn(async (url: any, { method = 'GET', body, headers }: any = {}) => {
    const line = `${method} ${url.slice(SERVER.length).split('?')[0]}`;
    const request = {
      line,
      url,
      headers,
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    requests.push(request);
    const given = answers[line] ?? refusal(404, `No answer for ${line}`);
    const answer = typeof given === 'function' ? await given(request.body) : given;
    return answer instanceof Response ? answer.clone() : Response.json(answer);
  });
  return requests;
}

export const writesOf = (requests) => requests.filter(({ line }) => !/^(GET|HEAD)/.test(line));

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;
const DESTINATIONS = ['Plan', 'NewPlan', 'Team', 'Member', 'Meeting', 'Appraisal', 'Tabs'];

/** Renders `ui` as the screen in front, for a signed-in member. */
export async function renderScreen(ui, { member = me } = {}) {
  sessionStore.set({ server: SERVER, account: { token: 'token', userId: member.id } });
  await render(
    <QueryClientProvider client={queryClient}>
      <MemberContext value={member}>
        <ThemeRoot>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="UnderTest">{() => ui}</Stack.Screen>
              {DESTINATIONS.map((name) => (
                <Stack.Screen key={name} name={name} component={Elsewhere} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
          <OverlayHost />
        </ThemeRoot>
      </MemberContext>
    </QueryClientProvider>,
  );
  // React Query hands the first answers over in a timer.
  await act(() => new Promise((resolve) => setTimeout(resolve, 10)));
}

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  hideToast();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
