const codeLength = 8;
const requestTimeoutMs = 15000;

const getElement = (id) => document.getElementById(id);
const addressStep = getElement('address-step');
const codeStep = getElement('code-step');
const doneStep = getElement('done-step');
const organizationCodeInput = getElement('organization-code');
const emailInput = getElement('email');
const codeInput = getElement('code');
const errorTexts = JSON.parse(getElement('error-texts').textContent);

const query = new URLSearchParams(location.search);
// The browser can reload the page while the user is in their mail app, and history.state survives that.
const getChallenge = () => history.state;
const setChallenge = (challenge) => history.replaceState(challenge, '');

class RequestError extends Error {
  constructor({ code, params = {} }) {
    super(code);
    this.code = code;
    this.params = params;
  }
}

async function postJson(path, body) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), requestTimeoutMs);
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: controller.signal,
  }).catch(() => {
    throw new RequestError({ code: 'unreachable' });
  });
  const result = await response.json();
  if (!response.ok) throw new RequestError(result);
  return result;
}

function hideNotices() {
  for (const notice of document.querySelectorAll('.error, .success')) notice.hidden = true;
}

function showStep(visibleStep) {
  hideNotices();
  for (const step of [addressStep, codeStep, doneStep]) step.hidden = step !== visibleStep;
  visibleStep.querySelector('input:not([type=hidden]), a').focus();
}

function showCodeStep({ email, organizationCode }) {
  emailInput.value = email;
  organizationCodeInput.value = organizationCode;
  getElement('recipient').textContent = email;
  codeInput.value = '';
  showStep(codeStep);
}

/** Runs action unless one is in progress, with the spinner and the error notice of step. */
async function runAction(step, action) {
  if (step.getAttribute('aria-busy') === 'true') return;
  step.setAttribute('aria-busy', 'true');
  hideNotices();
  try {
    await action();
  } catch (error) {
    const notice = step.querySelector('.error');
    const text = errorTexts[error.code] ?? errorTexts.unexpected;
    notice.textContent = text.replace('{retryAfterMinutes}', error.params?.retryAfterMinutes);
    notice.hidden = false;
  }
  step.setAttribute('aria-busy', 'false');
}

async function requestCode() {
  const address = { organizationCode: organizationCodeInput.value.trim(), email: emailInput.value.trim() };
  if (!address.organizationCode) throw new RequestError({ code: 'invalid_organization_code' });
  if (!/.@./.test(address.email)) throw new RequestError({ code: 'invalid_email' });
  const { challengeId } = await postJson('code', {
    ...address,
    createOrganization: !query.has('organizationCode'),
    codeChallenge: query.get('codeChallenge'),
    state: query.get('state'),
    redirectUri: query.get('redirectUri'),
    language: document.documentElement.lang,
  });
  setChallenge({ ...address, challengeId });
  showCodeStep(address);
}

async function resendCode() {
  await requestCode();
  getElement('resent-notice').hidden = false;
}

const readCode = () => codeInput.value.replace(/\D/g, '');

async function verifyCode() {
  if (readCode().length !== codeLength) throw new RequestError({ code: 'incomplete_code' });
  const { redirectUrl } = await postJson('verify', { challengeId: getChallenge().challengeId, code: readCode() });
  setChallenge(null);
  // A browser can block a redirect to an app that no tap started, so the page also offers it as a link.
  getElement('open-app').href = redirectUrl;
  showStep(doneStep);
  location.replace(redirectUrl);
}

function addSubmitListener(step, action) {
  step.addEventListener('submit', (event) => {
    event.preventDefault();
    runAction(step, action);
  });
}

addSubmitListener(addressStep, requestCode);
addSubmitListener(codeStep, verifyCode);
codeInput.addEventListener('input', () => {
  if (readCode().length === codeLength) runAction(codeStep, verifyCode);
});
getElement('resend-code').addEventListener('click', () => runAction(codeStep, resendCode));
getElement('change-address').addEventListener('click', () => {
  setChallenge(null);
  showStep(addressStep);
});

if (getChallenge()) showCodeStep(getChallenge());
else showStep(addressStep);
