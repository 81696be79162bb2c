import { send, useServerData } from './server';

export const useDashboard = (range) => useServerData('/dashboard/data', { params: range });

export const useLayout = () => useServerData('/dashboard');

/** Saves `change(widgets)` of a layout. If a colleague got in first, the change is made to their layout instead. */
export const changeLayout = async ({ version, widgets }, change) => {
  try {
    await send('put', '/dashboard', { version, widgets: change(widgets).map(({ kind, filter }) => ({ kind, filter })) });
  } catch (problem) {
    if (!(problem.current?.version > version)) throw problem;
    await changeLayout(problem.current, change);
  }
};
