/** Joins the truthy `parts` into one line, such as "1 h 30 · Load 66". */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
