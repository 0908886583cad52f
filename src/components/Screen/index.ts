export { AppBar, LargeAppBar } from './AppBar';
export { ScreenContainer } from './ScreenContainer';
export { ScreenList, ScreenScroll } from './ScreenScroll';
