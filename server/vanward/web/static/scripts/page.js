/** What every script needs: the page's data, texts, formats, requests and steps. */

const REQUEST_TIMEOUT_MS = 15000;

/** The result of build_script_data() on the server. */
export const page = JSON.parse(
  document.querySelector('[data-page]').dataset.page,
);

export function translate(key, params = {}) {
  return page.texts[key].replace(/\{(\w+)\}/g, (_, name) => params[name]);
}

export function getErrorText(error) {
  const key = `error.${error.code}`;
  return translate(key in page.texts ? key : 'error.unknown');
}

export function formatInstant(instant, options) {
  const { locale, timeZone } = page;
  return new Date(instant).toLocaleString(locale, { timeZone, ...options });
}

export function formatTime(instant) {
  return formatInstant(instant, {
    timeStyle: 'short',
    hourCycle: page.hourCycle,
  });
}

/** `day` is YYYY-MM-DD, which Date parses as midnight UTC. */
export function formatDay(day, options) {
  return formatInstant(day, { ...options, timeZone: 'UTC' });
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours && minutes) {
    return translate('hoursAndMinutes', { hours, minutes });
  }
  return translate(hours ? 'hours' : 'minutes', { hours, minutes });
}

export function formatMoney(amountCents, options) {
  const { locale, currency, currencyDecimals } = page;
  return (amountCents / 10 ** currencyDecimals).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyDecimals,
    ...options,
  });
}

/** Resolves to the JSON body. A refusal rejects with an Error that has the server's `code`. */
async function sendRequest(url, options) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    ...options,
  });
  const body = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(body.message), { code: body.code });
  }
  return body;
}

export function getJson(path, params) {
  const url = `${path}?${new URLSearchParams(params)}`;
  return sendRequest(url, { cache: 'no-store' });
}

export function postJson(path, body, headers) {
  return sendRequest(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export function getElement(id) {
  return document.getElementById(id);
}

/** String children become text nodes, so that no input is parsed as markup. */
export function createElement(tagName, attributes, ...children) {
  const element = document.createElement(tagName);
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== false) {
      element.setAttribute(name, value);
    }
  }
  element.append(...children);
  return element;
}

export function setFieldError(input, text) {
  input.setAttribute('aria-invalid', Boolean(text));
  getElement(`${input.id}-error`).textContent = text;
}

/** Runs `action` unless it is running already. A disabled button would lose the focus. */
export async function runWhileBusy(button, action) {
  if (button.hasAttribute('aria-busy')) {
    return;
  }
  button.setAttribute('aria-busy', true);
  try {
    await action();
  } finally {
    button.removeAttribute('aria-busy');
  }
}

/** Shows one `[data-step]` section, and moves a screen reader to its heading. */
export function showStep(name) {
  for (const section of document.querySelectorAll('[data-step]')) {
    const isEntering = section.hidden && section.dataset.step === name;
    section.hidden = section.dataset.step !== name;
    if (isEntering) {
      const heading = section.querySelector('h1');
      heading.tabIndex = -1;
      heading.focus({ preventScroll: true });
      window.scrollTo(0, 0);
    }
  }
}
