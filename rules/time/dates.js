const DATE = /^([1-9]\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Whether a value is a real calendar day, written YYYY-MM-DD. */
export const isDate = (value) => {
  const parts = typeof value === 'string' && DATE.exec(value);
  return Boolean(parts) && (parts[3] <= '28' || new Date(Date.UTC(+parts[1], parts[2] - 1, +parts[3])).getUTCDate() === +parts[3]);
};
