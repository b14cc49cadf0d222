import { act, renderHook } from '@testing-library/react-native';

import { useModalPresentation } from '../useModalPresentation';

beforeEach(() => jest.useFakeTimers());

it('replaces a modal that the system did not present', () => {
  const { result } = renderHook(() => useModalPresentation(true));
  const { modalKey } = result.current;
  act(() => jest.advanceTimersByTime(2_000));
  expect(result.current.modalKey).not.toBe(modalKey);
});

it('keeps a modal that the system presented', () => {
  const { result } = renderHook(() => useModalPresentation(true));
  const { modalKey } = result.current;
  act(() => result.current.handleShow());
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current.modalKey).toBe(modalKey);
});
