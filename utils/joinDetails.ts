/** One line from the details that are there. */
export const joinDetails = (...details: (string | false | null | undefined)[]): string =>
  details.filter(Boolean).join(' · ');
