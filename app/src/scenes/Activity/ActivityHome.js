import { useState } from 'react';
import { seesAllShifts } from '#rules/access/shifts';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import { useSite } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { reloadShown, useOwnShifts } from '../../recoil/shifts';
import EndShiftSheet from './EndShiftSheet';
import EntrySheet from './EntrySheet';
import OnShiftNow from './OnShiftNow';
import StartShiftSheet from './StartShiftSheet';
import Timeline from './Timeline';

const ActivityHome = ({ navigation }) => {
  const member = useMember();
  const shifts = useOwnShifts();
  const { open } = shifts;
  const site = useSite(open?.siteId);
  const [sheet, setSheet] = useState({});
  const show = (name, shift) => setSheet({ name, shift });
  const close = () => setSheet({});

  const footer = open ? (
    <Stack row wrap>
      <Button kind="secondary" label="End shift" onPress={() => show('end', open)} />
      <Button grow icon="plus" label="Add entry" onPress={() => show('entry', open)} />
    </Stack>
  ) : (
    <Button icon="play" label="Start shift" onPress={() => show('start')} />
  );

  return (
    <Screen
      title="Activity"
      subtitle={open ? `On shift at ${site?.name ?? 'your site'}` : 'Not on shift'}
      actions={[{ icon: 'calendar-blank-outline', label: 'Other days', onPress: () => navigation.navigate('ActivityDay') }]}
      footer={footer}>
      <ScrollBody gap={24} onRefresh={reloadShown}>
        {member && seesAllShifts(member) && <OnShiftNow />}
        <Section title="Today">
          <Timeline source={shifts} none={{ title: 'No shift today', message: 'Start one to log patrols, posts, escorts and alarm responses.' }} />
        </Section>
      </ScrollBody>
      {sheet.name === 'start' && <StartShiftSheet shifts={shifts} onClose={close} />}
      {sheet.name === 'end' && <EndShiftSheet shift={sheet.shift} onClose={close} />}
      {sheet.name === 'entry' && <EntrySheet shift={sheet.shift} onClose={close} />}
    </Screen>
  );
};

export default ActivityHome;
