export const sizes = {
  icon: 20,
  minTouchTarget: 44,
  buttonHeight: 56,
  playerButtonHeight: 72,
  listRowHeight: 64,
};
