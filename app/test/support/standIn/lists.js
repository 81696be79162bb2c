import { Problem } from '#rules/problem';

export const found = (row) => {
  if (!row) throw new Problem('not_found');
  return row;
};

export const pageOf = (rows, { limit = 50, cursor = 0 }) => {
  const end = Number(cursor) + Number(limit);
  return { page: rows.slice(Number(cursor), end), next: end < rows.length ? String(end) : null };
};
