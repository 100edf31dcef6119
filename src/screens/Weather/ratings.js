/** Each rating has its own shape, so that it reads without its colour. */
export const RATING_LOOKS = {
  good: { tone: 'good', icon: 'checkmark-circle' },
  caution: { tone: 'caution', icon: 'warning' },
  avoid: { tone: 'fault', icon: 'close' },
};
