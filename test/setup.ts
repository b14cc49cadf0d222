import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine, so FlashList is given the measurements of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// Reanimated cannot measure under Jest. With every view at the origin, a swipe action fills its row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 0, height: 0 }),
}));

// The preset's Modal never reports that it was presented.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = jest.requireActual('react');
  function Modal(props: { visible: boolean; onShow(): void }) {
    const reportShow = useEffectEvent(props.onShow);
    useEffect(() => {
      if (props.visible) reportShow();
    }, [props.visible]);
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});
