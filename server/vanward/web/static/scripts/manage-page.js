/** Rescheduling and canceling on the manage page. The server renders each outcome. */

import {
  getElement,
  getErrorText,
  getJson,
  postJson,
  runWhileBusy,
  showStep,
} from './page.js';
import { SlotPicker } from './slot-picker.js';

const booking = document.querySelector('[data-token]').dataset;
const bookingPath = `/public/bookings/${booking.token}`;

let selectedStart = null;
const slotPicker = new SlotPicker({
  fetchSlots: fetchOtherSlots,
  onSelect: start => {
    selectedStart = start;
  },
  confirmTextKey: 'moveTo',
});

async function fetchOtherSlots(range) {
  const list = await getJson(`${bookingPath}/slots`, range);
  const items = list.items.filter(
    slot => Date.parse(slot.start) !== Date.parse(booking.start),
  );
  return { ...list, items };
}

function reloadSummary(query) {
  history.replaceState(null, '', `${location.pathname}${query}`);
  location.reload();
}

async function moveBooking() {
  try {
    await postJson(`${bookingPath}/move`, { start: selectedStart });
    reloadSummary('?event=moved');
  } catch (error) {
    if (error.code === 'slot_unavailable') {
      await slotPicker.load(null);
    }
    slotPicker.showNotice(getErrorText(error));
    window.scrollTo(0, 0);
  }
}

async function cancelBooking() {
  try {
    await postJson(`${bookingPath}/cancel`);
    reloadSummary('');
  } catch (error) {
    getElement('cancel-error').textContent = getErrorText(error);
  }
}

function renderStep() {
  const isRescheduling = location.hash === '#time';
  showStep(isRescheduling ? 'time' : 'summary');
  if (isRescheduling) {
    slotPicker.load(selectedStart);
  }
}

getElement('confirm-time').onclick = event =>
  runWhileBusy(event.currentTarget, moveBooking);
getElement('confirm-cancel').onclick = event =>
  runWhileBusy(event.currentTarget, cancelBooking);
getElement('open-cancel').onclick = () =>
  getElement('cancel-dialog').showModal();
window.addEventListener('hashchange', renderStep);
renderStep();
