import { colours, fonts, radii } from '../../src/constants/theme.js';

export function DatePicker({ value, label, onPick }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min="1900-01-01"
      max="2200-12-31"
      required
      // A year is typed digit by digit, and is a valid date only once it is in range.
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      style={style}
    />
  );
}

const style = {
  padding: 12,
  fontFamily: fonts.regular,
  fontSize: 16,
  border: `1px solid ${colours.green}`,
  borderRadius: radii.card,
};
