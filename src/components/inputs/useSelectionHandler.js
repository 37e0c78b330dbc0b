import { useServices } from '../../ServicesContext';

/** Returns a function that reports a value other than `value` to `onChange`, with a haptic. */
export function useSelectionHandler(value, onChange) {
  const { haptics } = useServices();

  return nextValue => {
    if (nextValue !== value) {
      haptics.trigger('selection');
      onChange(nextValue);
    }
  };
}
