// A director's changes to the dashboard. Each names its widget by what it shows, so it also fits a layout that a colleague has changed.
import { isSame } from '../forms/values.js';
import { Problem } from '../problem.js';

const placeOf = (widgets, { kind, filter, position }) => {
  const isAlike = (other) => other?.kind === kind && isSame(other.filter, filter);
  const place = isAlike(widgets[position]) ? position : widgets.findIndex(isAlike);
  if (place < 0) throw new Problem('conflict', 'Another director has changed or removed this widget. Look at the layout again.');
  return place;
};

const spliced = (list, index, count, ...items) => [...list.slice(0, index), ...items, ...list.slice(index + count)];

/** The widgets with `replacements`, if any, where one of them was. */
export const replaceWidget = (widgets, widget, ...replacements) => spliced(widgets, placeOf(widgets, widget), 1, ...replacements);

/** The widgets with one of them a `step` of 1 later, or of -1 earlier. */
export const moveWidget = (widgets, widget, step) => spliced(replaceWidget(widgets, widget), Math.max(0, placeOf(widgets, widget) + step), 0, widget);
