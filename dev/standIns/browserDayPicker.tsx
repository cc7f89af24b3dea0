import type { DayPicker } from '../../src/infrastructure/AppPorts';

export const browserDayPicker: DayPicker = {
  presentation: 'inline',
  Calendar: ({ label, day, onPick }) => (
    <input
      type="date"
      aria-label={label}
      required
      min="1900-01-01"
      max="9999-12-31"
      defaultValue={day}
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
    />
  ),
};
