import { touchesDay } from '#rules/resources/shifts';
import { dateInZone } from '#rules/time/clock';
import EmptyState from '../../components/EmptyState';
import LoadState from '../../components/LoadState';
import Stack from '../../components/Stack';
import { useSites } from '../../recoil/organization';
import useNow from '../../utils/useNow';
import ShiftCard from './ShiftCard';

/** The shifts of a source that lie on a date, or else on today, each by its own site's calendar. */
const Timeline = ({ source, date, none, onLateEntry }) => {
  const sites = useSites();
  const time = useNow();
  const shown = source.items
    .map((shift) => ({ shift, site: sites.find(({ id }) => id === shift.siteId) }))
    .filter(({ shift, site }) => site && touchesDay(shift, date ?? dateInZone(time, site.timeZone), site.timeZone))
    .sort((a, b) => b.shift.start.localeCompare(a.shift.start));
  return (
    <Stack gap={12}>
      {shown.map(({ shift, site }) => (
        <ShiftCard key={shift.id} shift={shift} site={site} time={time} onLateEntry={onLateEntry} />
      ))}
      {source.error || source.loading ? <LoadState source={source} compact /> : shown.length === 0 && <EmptyState icon="clock-outline" {...none} />}
    </Stack>
  );
};

export default Timeline;
