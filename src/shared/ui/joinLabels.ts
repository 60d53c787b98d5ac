/** Builds one accessibility label from the texts of a control, leaving out absent ones. */
export const joinLabels = (...labels: (string | undefined)[]): string =>
  labels.filter(Boolean).join(', ');
