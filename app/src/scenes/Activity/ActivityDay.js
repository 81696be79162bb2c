import { check, date as dateInput } from '#rules/input';
import { seesAllShifts } from '#rules/resources/shifts';
import { addDays, dateInZone } from '#rules/time/clock';
import DateField from '../../components/DateField';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useMembers } from '../../recoil/organization';
import { useServerList } from '../../recoil/server';
import { useMember } from '../../recoil/session';
import { deviceZone, now } from '../../services/clock';
import Timeline from './Timeline';

/** One member's shifts on any day. */
const ActivityDay = ({ navigation, route }) => {
  const member = useMember();
  const members = useMembers();
  const { memberId = member?.id, date = dateInZone(now(), deviceZone()) } = route.params ?? {};
  const day = date >= '1971' && check(dateInput, date).data;
  // A day either side takes in that date in every zone.
  const params = day && { memberId, from: `${addDays(day, -1)}T00:00Z`, to: `${addDays(day, 2)}T00:00Z` };
  const source = useServerList(day ? '/shifts' : null, { params, all: true });
  return (
    <Screen title="A day's activity">
      <ScrollBody onRefresh={source.refresh}>
        {member && seesAllShifts(member) && (
          <SelectField
            label="Member"
            options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
            value={memberId}
            onChange={(chosen) => navigation.setParams({ memberId: chosen })}
          />
        )}
        <DateField label="Day" value={date} onChange={(chosen) => navigation.setParams({ date: chosen ?? '' })} />
        {Boolean(day) && <Timeline source={source} date={day} none={{ title: 'No shift on this day' }} />}
      </ScrollBody>
    </Screen>
  );
};

export default ActivityDay;
