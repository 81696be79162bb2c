import { isShiftOnDay } from '#rules/shifts/shifts';
import { dateInZone, toIso } from '#rules/time/clock';
import EmptyState from '../../components/EmptyState';
import LoadState from '../../components/LoadState';
import Stack from '../../components/Stack';
import { useSites } from '../../recoil/organization';
import useNow from '../../utils/useNow';
import ShiftCard from './ShiftCard';

/** The shifts of a source that lie on a date, or else on today, each by its own site's calendar. Today's are shown whole. */
const Timeline = ({ source, date, none }) => {
  const sites = useSites();
  const now = toIso(useNow());
  const shown = source.items
    .map((shift) => ({ shift, site: sites.find(({ id }) => id === shift.siteId) }))
    .filter(({ site }) => site)
    .map((place) => ({ ...place, day: date ?? dateInZone(now, place.site.timeZone) }))
    .filter(({ shift, site, day }) => isShiftOnDay(shift, day, { now, zone: site.timeZone }))
    .sort((a, b) => b.shift.start.localeCompare(a.shift.start));
  return (
    <Stack gap={12}>
      {shown.map((card) => (
        <ShiftCard key={card.shift.id} {...card} now={now} startsWhole={!date} />
      ))}
      {source.error || source.loading ? <LoadState source={source} compact /> : shown.length === 0 && <EmptyState icon="clock-outline" {...none} />}
    </Stack>
  );
};

export default Timeline;
