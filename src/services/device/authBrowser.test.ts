import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { createAuthBrowser } from './authBrowser';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: async (algorithm, text, { encoding }) =>
    jest
      .requireActual('node:crypto')
      .createHash(algorithm)
      .update(text)
      .digest(encoding),
}));
jest.mock('expo-linking', () => ({
  createURL: (path) => `turnout://${path}`,
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const pageUrl = 'https://turnout.test/auth/sign-in';
const redirectUrl = 'turnout://auth?state=state-1&token=single-use';

function createSubscribedBrowser(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const browser = createAuthBrowser();
  return { browser, reportedUrl: new Promise(browser.subscribeToRedirects) };
}

it('computes the challenge of the example in RFC 7636', async () => {
  const challenge = await createAuthBrowser().computeChallenge(
    'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  );

  expect(challenge).toBe('E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM');
});

it('reports the redirect that the auth session returns', async () => {
  const { browser, reportedUrl } = createSubscribedBrowser();
  WebBrowser.openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: redirectUrl,
  });

  await browser.openPage(pageUrl);

  expect(await reportedUrl).toBe(redirectUrl);
});

it('reports a link that arrives after the auth session is dismissed', async () => {
  const { browser, reportedUrl } = createSubscribedBrowser();
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  await browser.openPage(pageUrl);

  const [, emitLink] = Linking.addEventListener.mock.lastCall;
  emitLink({ url: redirectUrl });

  expect(await reportedUrl).toBe(redirectUrl);
});

it('reports the link that started the app', async () => {
  expect(await createSubscribedBrowser(redirectUrl).reportedUrl).toBe(
    redirectUrl,
  );
});
