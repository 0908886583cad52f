// The testing library's own cleanup first yields to the event loop, where the timers of a screen
// that is still mounted update it outside `act`.
import { cleanupAsync } from '@testing-library/react-native/pure';
import { hideSnackbar } from '../../src/store/snackbarStore';

afterEach(async () => {
  await cleanupAsync();
  hideSnackbar();
});
