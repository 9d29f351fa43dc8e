// First, because React's scheduler keeps the setImmediate that it finds when it loads.
import './timersInAct';

import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Screens are rendered without a navigator; a test reads their navigation from these mocks.
jest.mock('expo-router', () => ({
  router: {
    back: jest.fn(),
    canGoBack: jest.fn(() => true),
    dismissTo: jest.fn(),
    navigate: jest.fn(),
    push: jest.fn(),
    replace: jest.fn(),
    setParams: jest.fn(),
  },
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
  useIsFocused: jest.fn(() => true),
  useLocalSearchParams: jest.fn(() => ({})),
  useNavigation: jest.fn(() => ({ setOptions: jest.fn() })),
  usePreventRemove: jest.fn(() => jest.fn()),
}));

// The gesture handler asks for the UI runtime, which exists only on a phone.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('sonner-native', () => ({
  toast: { success: jest.fn(), error: jest.fn(), dismiss: jest.fn() },
  Toaster: () => null,
}));

beforeEach(() => jest.clearAllMocks());

// On a cold cache, Jest transforms React Native's lazily loaded modules during a query's wait.
configure({ asyncUtilTimeout: 20_000 });
