export { AppBar, LargeAppBar } from './AppBar';
export { ScreenBody } from './ScreenBody';
export { ScreenContainer } from './ScreenContainer';
export { ScreenList, ScreenScroll } from './ScreenScroll';
