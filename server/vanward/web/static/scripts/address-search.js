/** A combobox of address suggestions. Drives the address_field() macro. */

import {
  createElement,
  getElement,
  getErrorText,
  getJson,
  page,
  setFieldError,
  translate,
} from './page.js';

const SEARCH_DELAY_MS = 200;
const MIN_QUERY_LENGTH = 3;

function createOption(address, id) {
  const isApproximate = address.precision !== 'exact';
  const details = [address.locality, isApproximate && translate('approximate')];
  return createElement(
    'li',
    { id, role: 'option' },
    createElement('span', { class: 'row-title' }, address.text),
    createElement(
      'span',
      { class: 'secondary' },
      details.filter(Boolean).join(' · '),
    ),
  );
}

export class AddressSearch {
  /** `onChange(query, address)` reports typing, with a null address, and each choice. */
  constructor(inputId, onChange) {
    this.input = getElement(inputId);
    this.list = getElement(`${inputId}-options`);
    this.onChange = onChange;
    this.showOptions([]);

    this.input.oninput = () => {
      onChange(this.input.value, null);
      clearTimeout(this.searchTimer);
      this.searchTimer = setTimeout(() => this.search(), SEARCH_DELAY_MS);
    };
    this.input.onkeydown = event => this.handleKey(event);
    // Keeps the focus, and so the phone's keyboard and the layout, until the click arrives.
    this.list.onmousedown = event => event.preventDefault();
    this.list.onclick = event =>
      this.choose([...this.list.children].indexOf(event.target.closest('li')));
  }

  async search() {
    const query = this.input.value;
    if (query.trim().length < MIN_QUERY_LENGTH) {
      this.showOptions([]);
      return;
    }
    let items = [];
    let errorText = '';
    try {
      const result = await getJson(`/public/${page.slug}/addresses`, { query });
      items = result.items;
      if (items.length === 0) {
        const areas = result.coveredAreas.join(', ');
        errorText = translate('addressNotFound', { areas });
      }
    } catch (error) {
      errorText = getErrorText(error);
    }
    if (query === this.input.value) {
      this.showOptions(items);
      setFieldError(this.input, errorText);
    }
  }

  showOptions(addresses) {
    this.addresses = addresses;
    this.list.replaceChildren(
      ...addresses.map((address, index) =>
        createOption(address, `${this.list.id}-${index}`),
      ),
    );
    this.list.hidden = addresses.length === 0;
    this.input.ariaExpanded = addresses.length > 0;
    this.activeIndex = -1;
    this.input.removeAttribute('aria-activedescendant');
    this.list.firstChild?.scrollIntoView({ block: 'nearest' });
  }

  activateOption(index) {
    this.activeIndex = Math.max(0, Math.min(index, this.addresses.length - 1));
    const activeOption = this.list.children[this.activeIndex];
    for (const option of this.list.children) {
      option.ariaSelected = option === activeOption;
    }
    this.input.setAttribute('aria-activedescendant', activeOption.id);
    activeOption.scrollIntoView({ block: 'nearest' });
  }

  handleKey(event) {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (step && this.addresses.length) {
      event.preventDefault();
      this.activateOption(this.activeIndex + step);
    } else if (event.key === 'Escape') {
      this.showOptions([]);
    } else if (event.key === 'Enter') {
      event.preventDefault();
      if (this.activeIndex >= 0) {
        this.choose(this.activeIndex);
      } else {
        this.search();
      }
    }
  }

  choose(index) {
    const address = this.addresses[index];
    if (!address) {
      return;
    }
    clearTimeout(this.searchTimer);
    this.setQuery([address.text, address.locality].filter(Boolean).join(', '));
    this.onChange(this.input.value, address);
  }

  setQuery(query) {
    this.input.value = query;
    this.showOptions([]);
    setFieldError(this.input, '');
  }
}
