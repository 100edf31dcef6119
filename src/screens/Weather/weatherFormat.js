import dayjs from 'dayjs';

const MISSING = '–';

/** Weather values as text in the user's language and temperature unit. A missing one is a dash. */
export function createWeatherFormat({ format, tempUnit, t }) {
  const [longDay, shortDay] = ['long', 'short'].map((weekday) => {
    const formatter = new Intl.DateTimeFormat(format.locale, { weekday, timeZone: 'UTC' });
    return (date) => formatter.format(Date.parse(date));
  });

  const measure =
    (unit, convert = (value) => value) =>
    (value, digits = 0) => {
      if (value === null) return MISSING;
      // Adding zero turns a frost that rounds to -0 into 0.
      const rounded = Number(convert(value).toFixed(digits)) + 0;
      return `${format.number(rounded, digits)}\u00a0${unit}`;
    };

  /** Both dates are the field's own, so the phone's time zone plays no part. */
  function dayName(date, today) {
    if (date === today) return t('weather.today');
    if (dayjs(today).add(1, 'day').isSame(date, 'day')) return t('weather.tomorrow');
    const name = longDay(date);
    return name[0].toUpperCase() + name.slice(1);
  }

  return {
    temperature: measure(`°${tempUnit}`, (c) => (tempUnit === 'F' ? c * 1.8 + 32 : c)),
    wind: measure(t('weather.units.kmh')),
    rain: measure(t('weather.units.mm')),
    percent: (value) => (value === null ? MISSING : format.percent(value / 100)),
    dayName,
    shortDay,
  };
}
