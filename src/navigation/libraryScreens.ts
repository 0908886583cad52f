import { BookmarksScreen } from '../screens/library/BookmarksScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { LibrarySearchScreen } from '../screens/library/LibrarySearchScreen';
import { RecallScreen } from '../screens/library/RecallScreen';
import { RecallSummaryScreen } from '../screens/library/RecallSummaryScreen';
import { SubjectScreen } from '../screens/library/SubjectScreen';
import { CardImportScreen } from '../screens/ownCards/CardImportScreen';
import { DataExportScreen } from '../screens/ownCards/DataExportScreen';
import { OwnCardEditorScreen } from '../screens/ownCards/OwnCardEditorScreen';
import { OwnCardsScreen } from '../screens/ownCards/OwnCardsScreen';

export const LIBRARY_TABS = { Library: LibraryScreen };

export const LIBRARY_SCREENS = {
  Subject: SubjectScreen,
  LibrarySearch: LibrarySearchScreen,
  Bookmarks: BookmarksScreen,
  Recall: { screen: RecallScreen, options: { gestureEnabled: false } },
  RecallSummary: RecallSummaryScreen,
  OwnCards: OwnCardsScreen,
  OwnCardEditor: OwnCardEditorScreen,
  CardImport: CardImportScreen,
  DataExport: DataExportScreen,
} as const;
