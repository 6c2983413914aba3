const MIN_PANEL_WIDTH = 760;

// The panel frames this same page at a phone's width, so the app measures a phone's window.
if (window.innerWidth >= MIN_PANEL_WIDTH) {
  import('./panel/mountPanel');
} else {
  import('./mountApp');
}
