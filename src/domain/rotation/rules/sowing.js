// Generous, so that they hold in the warmest parts of the region.
const lastDayFor = ({ isAutumnSown, species }, year) =>
  isAutumnSown ? `${year - 1}-${species === 'rape' ? '09-30' : '12-31'}` : `${year}-05-31`;

export const isTooLateToSow = (profile, year, today) => today > lastDayFor(profile, year);
