import { onlineManager } from '@tanstack/react-query';

import { fakeApi } from './fakeApi';
import { resetStores } from './storeRegistry';

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { registerStore } = jest.requireActual('./storeRegistry');
  const createStore = (initializer) => registerStore(zustand.create(initializer));
  // `create<State>()(initializer)` is the curried form of `create(initializer)`.
  return {
    ...zustand,
    create: (initializer) => (initializer ? createStore(initializer) : createStore),
  };
});

// Jest has no layout, so a virtualised list would render no rows. FlatList takes the same props.
jest.mock('@legendapp/list/react-native', () => {
  const { createElement } = jest.requireActual('react');
  const { FlatList } = jest.requireActual('react-native');
  return { LegendList: (props) => createElement(FlatList, { initialNumToRender: 100, ...props }) };
});

// React Native's Jest preset omits the view commands that Android's ripple calls on every press.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: 'View',
  Commands: { hotspotUpdate: () => {}, setPressed: () => {} },
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
}));

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@/theme/fonts', () => ({ loadFonts: async () => {} }));

beforeEach(() => {
  resetStores();
  fakeApi.reset();
  onlineManager.setOnline(true);
});
