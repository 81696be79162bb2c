import { check, date as dateInput } from '#rules/input';
import { seesAllShifts } from '#rules/access/shifts';
import { dateInZone } from '#rules/time/clock';
import DateField from '../../components/DateField';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import { useMembers } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { reloadShown, useShiftsAround } from '../../recoil/shifts';
import { deviceZone, now } from '../../services/session/clock';
import Timeline from './Timeline';

const EVERYONE = { value: undefined, label: 'Everyone' };

const Day = ({ date, memberId }) => <Timeline source={useShiftsAround(date, memberId)} date={date} none={{ title: 'No shift on this day' }} />;

/** The shifts of any day: the member's own, or for a director everyone's or one member's. */
const ActivityDay = ({ navigation, route }) => {
  const member = useMember();
  const members = useMembers();
  const { memberId, date = dateInZone(now(), deviceZone()) } = route.params ?? {};
  const day = date >= '1971' && date < '9999' && check(dateInput, date).data;
  return (
    <Screen title="A day's activity">
      <ScrollBody onRefresh={reloadShown}>
        {member && seesAllShifts(member) && (
          <SelectField
            label="Member"
            options={[EVERYONE, ...members.map(({ id, displayName }) => ({ value: id, label: displayName }))]}
            value={memberId}
            onChange={(chosen) => navigation.setParams({ memberId: chosen })}
          />
        )}
        <DateField label="Day" value={date} onChange={(chosen) => navigation.setParams({ date: chosen ?? '' })} />
        {Boolean(day) && <Day key={day} date={day} memberId={memberId} />}
      </ScrollBody>
    </Screen>
  );
};

export default ActivityDay;
