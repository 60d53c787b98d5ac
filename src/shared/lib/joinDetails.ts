/** Builds one line such as "Maya · Elm Street", leaving out absent details. */
export const joinDetails = (...details: (string | null | undefined | false)[]): string =>
  details.filter(Boolean).join(' · ');
