/** The last step of the booking page: the client's details, and the submission. */

import { AddressSearch } from './address-search.js';
import {
  formatMoney,
  getElement,
  getErrorText,
  page,
  postJson,
  runWhileBusy,
  setFieldError,
  translate,
} from './page.js';

const INPUT_IDS = ['name', 'phone', 'email', 'address'];
const INPUT_ID_BY_ERROR_CODE = {
  invalid_email: 'email',
  invalid_phone: 'phone',
  outside_service_area: 'address',
  phone_area_code_missing: 'phone',
};

/** crypto.randomUUID() exists only on HTTPS pages. */
function generateIdempotencyKey() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

function showFieldErrors(textsById) {
  for (const id of INPUT_IDS) {
    setFieldError(getElement(id), textsById[id] ?? '');
  }
  getElement(INPUT_IDS.find(id => textsById[id]))?.focus();
}

function findMissingFields({ fields, address }) {
  const textsById = {};
  if (!fields.name?.trim()) {
    textsById.name = translate('nameRequired');
  }
  if (!fields.phone?.trim() && !fields.email?.trim()) {
    textsById.phone = translate('error.contact_required');
  }
  if (!address) {
    textsById.address = translate('addressRequired');
  }
  return textsById;
}

function buildBooking({ serviceId, addOnIds, start, address, fields }) {
  const { unit, ...details } = fields;
  return {
    ...details,
    serviceId,
    addOnIds,
    start,
    address: { ...address, unit: unit || null },
  };
}

export class DetailsForm {
  /** `draft` is shared with the other steps, and changes only through `updateDraft`. */
  constructor({ draft, updateDraft, setAddress, onBooked, onSlotUnavailable }) {
    Object.assign(this, { draft, updateDraft, onBooked, onSlotUnavailable });
    this.form = getElement('details');
    this.addressSearch = new AddressSearch('address', (query, address) => {
      setAddress(query, address);
      this.form.elements.unit.value = draft.fields.unit ?? '';
    });

    this.form.oninput = ({ target }) => {
      if (INPUT_IDS.includes(target.name)) {
        setFieldError(target, '');
      }
      if (target.name === 'email' && !draft.fields.phone?.trim()) {
        // The error of an empty phone field asks for either contact detail.
        setFieldError(getElement('phone'), '');
      }
      if (target.name) {
        const isCheckbox = target.type === 'checkbox';
        const value = isCheckbox ? target.checked : target.value;
        updateDraft({ fields: { ...draft.fields, [target.name]: value } });
      }
    };
    this.form.onsubmit = event => {
      event.preventDefault();
      runWhileBusy(getElement('submit-booking'), () => this.submit());
    };
  }

  render() {
    const { fields, addressQuery, quote } = this.draft;
    for (const input of this.form.querySelectorAll('[name]')) {
      const property = input.type === 'checkbox' ? 'checked' : 'value';
      input[property] = fields[input.name] ?? '';
    }
    this.addressSearch.setQuery(addressQuery);
    for (const cell of this.form.querySelectorAll('[data-amount]')) {
      cell.textContent = formatMoney(quote[cell.dataset.amount]);
    }
    getElement('form-error').textContent = '';
  }

  async submit() {
    getElement('form-error').textContent = '';
    const missingFields = findMissingFields(this.draft);
    showFieldErrors(missingFields);
    if (Object.keys(missingFields).length) {
      return;
    }

    // The key outlives a reload, so that a retry after a lost reply books nothing twice.
    const key = this.draft.idempotencyKey ?? generateIdempotencyKey();
    this.updateDraft({ idempotencyKey: key });
    try {
      const booking = await postJson(
        `/public/${page.slug}/bookings`,
        buildBooking(this.draft),
        { 'Idempotency-Key': key },
      );
      this.onBooked(booking);
    } catch (error) {
      this.showRefusal(error);
    }
  }

  showRefusal(error) {
    const inputId = INPUT_ID_BY_ERROR_CODE[error.code];
    if (error.code === 'slot_unavailable') {
      this.onSlotUnavailable();
    } else if (inputId) {
      showFieldErrors({ [inputId]: getErrorText(error) });
    } else {
      getElement('form-error').textContent = getErrorText(error);
    }
  }
}
