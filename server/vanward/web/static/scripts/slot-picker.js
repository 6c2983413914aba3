/** The week of days and the times of the selected one. Drives the slot_picker() macro. */

import {
  createElement,
  formatDay,
  formatInstant,
  formatTime,
  getElement,
  getErrorText,
  page,
  translate,
} from './page.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const WEEK_LENGTH = 7;
const INITIAL_DAY_COUNT = 4 * WEEK_LENGTH;
const SKELETON_COUNT = 12;
/** The icon and the button's text key of a message, by its reason. */
const MESSAGE_STYLES = {
  noTimes: { iconName: 'calendar' },
  noTimesThisWeek: { iconName: 'calendar', actionKey: 'showNextFreeDay' },
  outside_service_area: { iconName: 'address' },
};
const FAILURE_STYLE = { iconName: 'alert', actionKey: 'retry' };
export const LONG_DAY = { weekday: 'long', month: 'long', day: 'numeric' };

function addDays(day, count) {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

function getWeekStart(day) {
  const offset = (Date.parse(day) - Date.parse(page.firstDay)) / DAY_MS;
  return addDays(day, -(offset % WEEK_LENGTH));
}

function createIcon(name) {
  return getElement(`${name}-icon`).content.cloneNode(true);
}

function createChoice(attributes, ...children) {
  const input = createElement('input', { type: 'radio', ...attributes });
  return createElement('label', { class: 'choice' }, input, ...children);
}

export class SlotPicker {
  /**
   * `fetchSlots({from, to})` resolves to a slot list, `onSelect(start | null)` reports the
   * selection, and `confirmTextKey` names the text of the button that confirms it.
   */
  constructor({ fetchSlots, onSelect, confirmTextKey }) {
    Object.assign(this, { fetchSlots, onSelect, confirmTextKey });
    this.weekStart = page.firstDay;
    this.lastLoadedDay = addDays(page.firstDay, INITIAL_DAY_COUNT - 1);
    this.requestCount = 0;

    getElement('previous-week').onclick = () => this.moveWeek(-1);
    getElement('next-week').onclick = () => this.moveWeek(1);
    getElement('days').onchange = event => {
      this.day = event.target.value;
      this.select(null);
      this.renderTimes();
    };
    getElement('times').onchange = event => this.select(event.target.value);
    document.addEventListener('visibilitychange', () => {
      if (!document.hidden && getElement('slot-picker').offsetParent) {
        this.refresh();
      }
    });
  }

  /** Loads a new list. It opens on the day of `start`, or else on the first day with a slot. */
  load(start) {
    this.list = null;
    this.start = start;
    this.showNotice('');
    if (start && start.slice(0, 10) >= this.lastLoadedDay) {
      this.lastLoadedDay = page.lastDay;
    }
    const skeletons = Array.from({ length: SKELETON_COUNT }, () =>
      createElement('div', { class: 'skeleton' }),
    );
    getElement('times').replaceChildren(
      createElement('div', { class: 'times' }, ...skeletons),
    );
    this.renderWeek();
    getElement('confirm-time').disabled = true;
    return this.refresh();
  }

  async refresh() {
    const requestNumber = ++this.requestCount;
    try {
      const list = await this.fetchList();
      if (requestNumber === this.requestCount) {
        this.applyList(list);
      }
    } catch (error) {
      if (requestNumber === this.requestCount) {
        this.list = null;
        this.renderMessage(getErrorText(error), error.code);
        getElement('confirm-time').disabled = true;
      }
    }
  }

  async fetchList() {
    const range = { from: page.firstDay, to: this.lastLoadedDay };
    const list = await this.fetchSlots(range);
    if (list.items.length === 0 && range.to < page.lastDay) {
      this.lastLoadedDay = page.lastDay;
      return this.fetchList();
    }
    return list;
  }

  applyList(list) {
    this.list = list;
    const selectedSlot = list.items.find(slot => slot.start === this.start);
    if (this.start && !selectedSlot) {
      this.showNotice(translate('error.slot_unavailable'));
    }
    const fromDay = this.day ?? this.weekStart;
    const nextSlot = list.items.find(slot => slot.day >= fromDay);
    this.day = (selectedSlot ?? nextSlot ?? list.items[0])?.day;
    this.weekStart = getWeekStart(this.day ?? page.firstDay);
    this.select(selectedSlot?.start ?? null);
    this.render();
  }

  async moveWeek(weekCount) {
    const weekStart = addDays(this.weekStart, weekCount * WEEK_LENGTH);
    if (!this.list || weekStart < page.firstDay || weekStart > page.lastDay) {
      return;
    }
    this.weekStart = weekStart;
    this.day = this.listWeekDays().find(day => this.listSlots(day).length);
    this.select(null);
    if (weekStart > this.lastLoadedDay) {
      this.lastLoadedDay = page.lastDay;
      await this.load(null);
    } else {
      this.render();
    }
  }

  select(start) {
    this.start = start;
    this.onSelect(start);
    const button = getElement('confirm-time');
    button.disabled = !start;
    button.textContent = translate('pickTime');
    if (start) {
      this.showNotice('');
      button.textContent = translate(this.confirmTextKey, {
        day: formatInstant(start, { weekday: 'short' }),
        time: formatTime(start),
      });
    }
  }

  showNotice(text) {
    getElement('slot-notice').textContent = text;
  }

  listWeekDays() {
    return Array.from({ length: WEEK_LENGTH }, (_, index) =>
      addDays(this.weekStart, index),
    );
  }

  listSlots(day) {
    return this.list?.items.filter(slot => slot.day === day) ?? [];
  }

  /** Replaces the radio buttons, and returns the focus to the one that had it. */
  render() {
    const focusedValue = document.activeElement.value;
    this.renderWeek();
    this.renderTimes();
    [...getElement('slot-picker').querySelectorAll('input')]
      .find(input => input.value === focusedValue)
      ?.focus();
  }

  renderWeek() {
    const days = this.listWeekDays();
    const months = new Set(days.map(day => formatDay(day, { month: 'long' })));
    getElement('week').hidden = false;
    getElement('month').textContent = [...months].join(' – ');
    getElement('previous-week').ariaDisabled = days[0] <= page.firstDay;
    getElement('next-week').ariaDisabled = days.at(-1) >= page.lastDay;
    getElement('days').replaceChildren(...days.map(day => this.createDay(day)));
  }

  createDay(day) {
    const hasSlots = this.listSlots(day).length > 0;
    const isFull = !hasSlots && this.list?.openDays.includes(day);
    const state = isFull ? translate('full') : '';
    return createChoice(
      {
        name: 'day',
        value: day,
        checked: hasSlots && day === this.day,
        disabled: !hasSlots,
        'aria-label': `${formatDay(day, LONG_DAY)} ${state}`.trim(),
      },
      createElement('small', {}, formatDay(day, { weekday: 'short' })),
      createElement('span', {}, formatDay(day, { day: 'numeric' })),
      createElement('small', { class: 'day-state' }, state),
    );
  }

  renderTimes() {
    const slots = this.listSlots(this.day);
    if (slots.length === 0) {
      const key = this.list.items.length ? 'noTimesThisWeek' : 'noTimes';
      this.renderMessage(translate(key), key);
      return;
    }
    const recommended = slots.filter(slot => slot.isRecommended);
    const others = slots.filter(slot => !slot.isRecommended);
    const icon = createIcon('recommended');
    const othersKey = recommended.length ? 'otherTimes' : 'freeTimes';
    getElement('times').replaceChildren(
      ...this.createTimes(recommended, 'recommendedTimes', icon),
      ...this.createTimes(others, othersKey),
    );
    getElement('slot-status').textContent = translate('slotCount', {
      day: formatDay(this.day, LONG_DAY),
      count: slots.length,
    });
  }

  createTimes(slots, titleKey, icon = '') {
    if (slots.length === 0) {
      return [];
    }
    const title = translate(titleKey, { zone: page.zoneName });
    const choices = slots.map(({ start }) =>
      createChoice(
        { name: 'start', value: start, checked: start === this.start },
        formatTime(start),
      ),
    );
    const group = { class: 'times', role: 'radiogroup', 'aria-label': title };
    return [
      createElement('h3', { class: 'secondary times-heading' }, icon, title),
      createElement('div', group, ...choices),
    ];
  }

  /** Shows `text` in place of the times, with the action that suits `reason`. */
  renderMessage(text, reason) {
    const { iconName, actionKey } = MESSAGE_STYLES[reason] ?? FAILURE_STYLE;
    const message = createElement(
      'div',
      { class: 'card stack empty-state' },
      createElement(
        'span',
        { class: 'empty-state-icon' },
        createIcon(iconName),
      ),
      createElement('p', {}, text),
    );
    if (actionKey) {
      const attributes = { class: 'button button-tonal', type: 'button' };
      const button = createElement('button', attributes, translate(actionKey));
      button.onclick = () => {
        this.lastLoadedDay = page.lastDay;
        this.load(this.start);
      };
      message.append(button);
    }
    // A week with no day to choose would push the message off a small screen.
    getElement('week').hidden = !this.list?.items.length;
    getElement('times').replaceChildren(message);
    getElement('slot-status').textContent = text;
  }
}
