export function createFakeAuthBrowser() {
  return { redirectUri: 'turnout://auth' };
}
