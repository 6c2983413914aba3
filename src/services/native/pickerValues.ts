/** Converts wall-clock strings to and from the local Date objects that native pickers use. */

import moment from 'moment';

import type { DateTimePickerProps } from '../deviceServices';

type Mode = DateTimePickerProps['mode'];

/** A time needs a date, and no time zone changes its clocks on this one. */
const REFERENCE_DATE = '2010-06-15';

export const parsePickerValue = (mode: Mode, value: string): Date =>
  moment(
    mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
  ).toDate();

export const formatPickerValue = (mode: Mode, date: Date): string =>
  moment(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
