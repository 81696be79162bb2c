import table from './zone-table.js';

const MINUTE = 60_000;
const lookupKey = (name) => name.trim().toLowerCase().replace(/\s+/g, '_');

const zones = new Map();
for (const row of table) {
  for (const marked of row.slice(0, row.indexOf('|')).split(' ')) {
    const name = marked.replace('~', '');
    zones.set(lookupKey(name), { name, row, alias: name !== marked });
  }
}

// Zones without an abbreviation carry a bare offset, such as "+0545".
const readable = (label) =>
  label.replace(/^([+-])(\d\d)(\d\d)?$/, (_, sign, hours, minutes) => `UTC${sign}${Number(hours)}${minutes ? `:${minutes}` : ''}`);

const decode = (row) => {
  const [, stateList, periodList] = row.split('|');
  const states = stateList.split(' ').map((state) => {
    const [label, offset] = state.split('=');
    return { label: readable(label), offset: Number(offset) };
  });
  let end = 0;
  return periodList.split(' ').map((period) => {
    end += parseInt(period.slice(1), 36) * MINUTE;
    return { end, state: states[parseInt(period[0], 36)] };
  });
};

/** The IANA name of a zone typed in any letter case, or null. */
export const findZone = (name) => zones.get(lookupKey(name))?.name ?? null;

/** The zones to offer in a picker, sorted, without aliases. */
export const zoneNames = () =>
  [...zones.values()]
    .filter((zone) => !zone.alias)
    .map((zone) => zone.name)
    .sort();

/**
 * The `{ label, offset }` in force in a zone at a time in milliseconds. The offset is in minutes east of UTC.
 * A newer server may name a zone that this table lacks. Its times are then given in UTC, and labelled so.
 */
export const zoneStateAt = (name, time) => {
  const zone = zones.get(lookupKey(name)) ?? zones.get('utc');
  zone.periods ??= decode(zone.row);
  return (zone.periods.find((period) => time < period.end) ?? zone.periods[zone.periods.length - 1]).state;
};
