import { Problem } from '#rules/problem';

export const found = (row) => {
  if (!row) throw new Problem('not_found');
  return row;
};
