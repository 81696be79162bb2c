import { useMemo } from 'react';
import { formatTime } from '#rules/time/clock';
import { zoneNames } from '#rules/time/zones';
import { now } from '../services/session/clock';
import SelectField from './SelectField';

export const zoneInWords = (zone) => zone.replace(/_/g, ' ');

/** A time zone, searched by city or abbreviation. Each shows its time now, which people know better than its name. */
const ZoneField = ({ value, ...props }) => {
  const options = useMemo(() => {
    const zones = [...new Set([value, ...zoneNames()])].filter(Boolean);
    return zones.map((zone) => ({ value: zone, label: zoneInWords(zone), detail: `Now ${formatTime(now(), zone)}` }));
  }, [value]);
  return <SelectField label="Time zone" options={options} value={value} {...props} />;
};

export default ZoneField;
