import { configure } from '@testing-library/react-native';
import { i18n } from '../src/translations';

// The provider renders nothing until it has metrics, which only the native view reports.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// The sheet's own scroll view warns that it has no native node.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  __esModule: true,
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => i18n.changeLanguage('en'));
