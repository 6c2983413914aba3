/**
 * The steps of the booking page. The URL's fragment names the step and sessionStorage holds the
 * draft, so that Back and reload lose nothing. The form and address search load when first needed.
 */

import {
  formatDuration,
  formatInstant,
  formatMoney,
  formatTime,
  getElement,
  getJson,
  page,
  showStep,
  translate,
} from './page.js';
import { LONG_DAY, SlotPicker } from './slot-picker.js';

const DRAFT_KEY = `booking:${page.slug}`;
const PROGRESS_BY_STEP = { service: 1, extras: 1, time: 2, details: 3 };
const EMPTY_DRAFT = {
  serviceId: null,
  addOnIds: [],
  quote: null,
  start: null,
  addressQuery: '',
  address: null,
  fields: {},
  idempotencyKey: null,
};

const serviceButtons = [...document.querySelectorAll('[data-service-id]')];
const extrasGroups = [...document.querySelectorAll('[data-extras-of]')];
const draft = { ...EMPTY_DRAFT, ...loadDraft() };
const slotPicker = new SlotPicker({
  fetchSlots,
  onSelect: start => updateDraft({ start }),
  confirmTextKey: 'continueWith',
});
let detailsForm;
let addressSearch;

function loadDraft() {
  try {
    return JSON.parse(sessionStorage.getItem(DRAFT_KEY));
  } catch {
    return null;
  }
}

function updateDraft(changes) {
  Object.assign(draft, changes);
  try {
    sessionStorage.setItem(DRAFT_KEY, JSON.stringify(draft));
  } catch {
    // A browser that blocks storage keeps the draft only until the next reload.
  }
}

function setAddress(addressQuery, address) {
  const unit = address?.unit ?? draft.fields.unit;
  updateDraft({ addressQuery, address, fields: { ...draft.fields, unit } });
}

function findServiceButton() {
  return serviceButtons.find(
    button => button.dataset.serviceId === draft.serviceId,
  );
}

function findExtrasGroup() {
  return extrasGroups.find(group => group.dataset.extrasOf === draft.serviceId);
}

function listCheckedAddOns() {
  return [...(findExtrasGroup()?.querySelectorAll(':checked') ?? [])];
}

async function fetchSlots(range) {
  const { serviceId, addOnIds, address } = draft;
  const point = address ? { lat: address.lat, lng: address.lng } : {};
  const list = await getJson(`/public/${page.slug}/slots`, [
    ...Object.entries({ serviceId, ...range, ...point }),
    ...addOnIds.map(id => ['addOnIds', id]),
  ]);
  if (serviceId === draft.serviceId && addOnIds === draft.addOnIds) {
    updateDraft({ quote: list.quote });
    renderSummaries();
  }
  return list;
}

function setSummary(name, title, subtitle) {
  for (const row of document.querySelectorAll(`[data-summary="${name}"]`)) {
    row.querySelector('.row-title').textContent = title;
    row.querySelector('.secondary').textContent = subtitle;
  }
}

function describeQuote({ durationMin, priceCents, totalCents }) {
  const options = { trailingZeroDisplay: 'stripIfInteger' };
  return translate(totalCents > priceCents ? 'quotePlusTax' : 'quote', {
    duration: formatDuration(durationMin),
    price: formatMoney(priceCents, options),
  });
}

function renderSummaries() {
  const { quote, address, start } = draft;
  const names = [findServiceButton(), ...listCheckedAddOns()].map(
    element => element?.dataset.name,
  );
  setSummary('service', names.join(' + '), quote ? describeQuote(quote) : '');
  setSummary(
    'address',
    address?.text ?? translate('yourAddress'),
    address ? address.locality : translate('addressHint'),
  );
  getElement('edit-address').textContent = translate(
    address ? 'change' : 'add',
  );
  getElement('edit-address').ariaLabel = translate(
    address ? 'changeAddress' : 'addAddress',
  );
  if (start) {
    const subtitle = `${formatTime(start)} · ${page.zoneName}`;
    setSummary('time', formatInstant(start, LONG_DAY), subtitle);
  }
}

async function importModule(path) {
  try {
    return await import(path);
  } catch (error) {
    getElement('load-error').hidden = false;
    throw error;
  }
}

function setAddressPanelOpen(isOpen) {
  getElement('address-panel').hidden = !isOpen;
  getElement('edit-address').ariaExpanded = isOpen;
}

async function toggleAddressPanel() {
  const { AddressSearch } = await importModule('./address-search.js');
  addressSearch ??= new AddressSearch('slot-address', (query, address) => {
    const hadAddress = Boolean(draft.address);
    setAddress(query, address);
    if (address || hadAddress) {
      renderSummaries();
      slotPicker.load(draft.start);
    }
    if (address) {
      setAddressPanelOpen(false);
      getElement('edit-address').focus();
    }
  });
  addressSearch.setQuery(draft.addressQuery);
  setAddressPanelOpen(getElement('address-panel').hidden);
  addressSearch.input.focus();
}

async function prepareDetailsForm() {
  const { DetailsForm } = await importModule('./details-form.js');
  detailsForm ??= new DetailsForm({
    draft,
    updateDraft,
    setAddress,
    onBooked: ({ manageUrl }) => {
      updateDraft(EMPTY_DRAFT);
      location.replace(`${new URL(manageUrl).pathname}?event=booked`);
    },
    // The fresh list lacks the selected time, which the picker then reports.
    onSlotUnavailable: () => location.assign('#time'),
  });
  detailsForm.render();
}

/** Returns the step of the URL, or an earlier one if the draft lacks what that step needs. */
function resolveStep() {
  const step = location.hash.slice(1);
  if (!PROGRESS_BY_STEP[step] || !findServiceButton()) {
    return 'service';
  }
  const isIncomplete = step === 'details' && !(draft.start && draft.quote);
  const isSkipped = step === 'extras' && !findExtrasGroup();
  return isIncomplete || isSkipped ? 'time' : step;
}

function restoreAddOns() {
  for (const group of extrasGroups) {
    group.hidden = group !== findExtrasGroup();
    for (const input of group.querySelectorAll('input')) {
      input.checked = !group.hidden && draft.addOnIds.includes(input.value);
    }
  }
  // This drops any add-on that the owner has removed since the draft was saved.
  updateDraft({ addOnIds: listCheckedAddOns().map(input => input.value) });
}

async function renderStep() {
  if (resolveStep() === 'details') {
    await prepareDetailsForm();
  }
  const step = resolveStep();
  restoreAddOns();
  renderSummaries();
  getElement('progress').dataset.completed = PROGRESS_BY_STEP[step];
  showStep(step);
  if (step === 'time') {
    setAddressPanelOpen(false);
    slotPicker.load(draft.start);
  }
}

for (const button of serviceButtons) {
  button.onclick = () => {
    const { serviceId } = button.dataset;
    if (serviceId !== draft.serviceId) {
      updateDraft({ serviceId, addOnIds: [], quote: null, start: null });
    }
    const hash = findExtrasGroup() ? '#extras' : '#time';
    if (location.hash === hash) {
      renderStep();
    }
    location.assign(hash);
  };
}
for (const group of extrasGroups) {
  group.onchange = () => {
    const addOnIds = listCheckedAddOns().map(input => input.value);
    updateDraft({ addOnIds, quote: null, start: null });
  };
}
getElement('edit-address').onclick = toggleAddressPanel;
getElement('confirm-time').onclick = () => location.assign('#details');
window.addEventListener('hashchange', renderStep);
renderStep();
