import { openPersistentConnection } from './browser/persistentConnection';

const MIN_CONTROL_PANEL_WIDTH = 800;

// A wide window shows the control panel, which loads this page again in a phone-sized frame.
if (window.innerWidth >= MIN_CONTROL_PANEL_WIDTH) {
  import('./controlPanel/main');
} else {
  // The stored database loads while the app's code does.
  Promise.all([openPersistentConnection(), import('./main')]).then(
    ([sqlConnection, { startPreview }]) => startPreview(sqlConnection),
  );
}
