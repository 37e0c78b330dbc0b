import { useId } from 'react';

/** Returns an id that is unique to the component instance and valid inside `url(#id)`. */
export function useSvgId() {
  return `svg${useId().replace(/\W/g, '')}`;
}
