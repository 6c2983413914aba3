export type CalendarMode = 'day' | 'week';

/** The width of the hour labels, which the week's date strip aligns with. */
export const HOUR_GUTTER_WIDTH = 50;
/** Text inside the timeline cannot grow freely, because its boxes are sized by time. */
export const TIMELINE_MAX_FONT_SCALE = 1.3;

export const POINTS_PER_MINUTE: Record<CalendarMode, number> = {
  day: 1.4,
  week: 1.1,
};
