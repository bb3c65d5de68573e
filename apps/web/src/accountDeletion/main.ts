import { authRoutes, deletionRoutes, formatPhoneInput, type ErrorResponse } from '@pertinho/shared';
import { fetchFromApi } from '../apiRequest';
import { getBrowserLanguage, getElement, setText, translatePage } from '../page';
import { TEXTS } from './texts';

const STEP_IDS = ['phone-step', 'code-step', 'done-step'] as const;

const language = getBrowserLanguage();
const texts = TEXTS[language];
const phoneInput = getElement<HTMLInputElement>('phone');
const codeInput = getElement<HTMLInputElement>('code');
let resendAtMs = 0;

/** A refusal by the server. Its message is already in the user's language. */
class RefusalError extends Error {}

async function postJson(path: string, body: object): Promise<Response> {
  const response = await fetchFromApi(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Accept-Language': language },
    body: JSON.stringify(body),
  });
  if (response.ok) return response;
  const { error } = (await response.json()) as ErrorResponse;
  throw new RefusalError(Object.values(error.fields ?? {})[0] ?? error.message);
}

function showError(input: HTMLInputElement, message: string): void {
  setText(`${input.id}-error`, message);
  input.setAttribute('aria-invalid', String(message !== ''));
}

/** Runs `sendRequest` with the controls disabled. Returns whether it succeeded. */
async function submitField(input: HTMLInputElement, sendRequest: () => Promise<unknown>) {
  const controls = getElement<HTMLFieldSetElement>('controls');
  controls.disabled = true;
  showError(input, '');
  try {
    await sendRequest();
    return true;
  } catch (error) {
    showError(input, error instanceof RefusalError ? error.message : texts.unreachable);
    return false;
  } finally {
    controls.disabled = false;
    input.focus();
  }
}

function showStep(stepId: (typeof STEP_IDS)[number], focusedElement: HTMLElement): void {
  for (const id of STEP_IDS) getElement(id).hidden = id !== stepId;
  getElement('introduction').hidden = stepId === 'done-step';
  focusedElement.focus();
}

function renderResendButton(): void {
  const delayS = Math.ceil((resendAtMs - Date.now()) / 1000);
  getElement<HTMLButtonElement>('resend').disabled = delayS > 0;
  setText('resend', delayS > 0 ? texts.formatResendDelay(delayS) : texts.resend);
}

async function requestCode(): Promise<void> {
  const response = await postJson(authRoutes.requestCode.path, { phone: phoneInput.value });
  const { resendAfterS } = (await response.json()) as { resendAfterS: number };
  resendAtMs = Date.now() + resendAfterS * 1000;
  renderResendButton();
  setText('code-hint', texts.formatCodeSent(phoneInput.value));
  codeInput.value = '';
  showError(codeInput, '');
}

function deleteAccount(): Promise<Response> {
  const verification = { phone: phoneInput.value, code: codeInput.value };
  return postJson(deletionRoutes.deleteAccountByCode.path, verification);
}

translatePage(language, texts.labels);
showStep('phone-step', document.body);
setInterval(renderResendButton, 1_000);

phoneInput.addEventListener('input', () => {
  // Formatting moves the caret to the end, which would disturb an edit in the middle.
  const isCaretAtEnd = phoneInput.selectionStart === phoneInput.value.length;
  if (isCaretAtEnd) phoneInput.value = formatPhoneInput(phoneInput.value);
  showError(phoneInput, '');
});
codeInput.addEventListener('input', () => {
  codeInput.value = codeInput.value.replace(/\D/g, '');
  showError(codeInput, '');
});
getElement('phone-step').addEventListener('submit', async (event) => {
  event.preventDefault();
  if (await submitField(phoneInput, requestCode)) showStep('code-step', codeInput);
});
getElement('code-step').addEventListener('submit', async (event) => {
  event.preventDefault();
  if (await submitField(codeInput, deleteAccount)) showStep('done-step', getElement('done-step'));
});
getElement('resend').addEventListener('click', () => submitField(codeInput, requestCode));
getElement('change-phone').addEventListener('click', () => showStep('phone-step', phoneInput));
