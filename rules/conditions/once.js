/** `work(key, state)`, worked out once per pass over a form: many rules may look at one long text, and every row may ask the same `some`. */
export const once = (state, key, work) => {
  state.memo ??= new Map();
  if (!state.memo.has(key)) state.memo.set(key, work(key, state));
  return state.memo.get(key);
};
