/** Keeps the "5 × 4" of a workout's name on one line. */
export function formatWorkoutName({ name }) {
  return name.replace(/ × /g, '\u00A0×\u00A0');
}
