/** Signs in to `pacemark demo` as the sample account with this label. */
export async function signInToDemo(server, label: string) {
  const { sampleAccounts } = await server.anonymous.get('/server');
  return server.signIn(sampleAccounts.find((account) => account.label === label).email);
}
