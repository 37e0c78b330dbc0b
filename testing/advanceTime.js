import { act } from '@testing-library/react-native';

/** Runs the timers and promises that are due within `durationMs`, and renders their effects. */
export async function advanceTime(durationMs = 0) {
  // Effects run when act ends, so a first pass starts the work that the second one completes.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
