import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { openStatusesOf } from '#rules/editing/moves';
import { countOf } from '#rules/text';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import LoadState from '../../../components/LoadState';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { moveCases } from '../../../recoil/editing';
import { useServerData } from '../../../recoil/server';
import useForm from '../../../utils/useForm';
import withBuilder from '../withBuilder';

const STAY = { value: null, label: 'Leave them as they are' };

const MoveCases = ({ builder: { id, value, published }, navigation }) => {
  const source = useServerData(`/workflows/${id}/moves`);
  const [chosen, setChosen] = useState(new Map());
  const [moved, setMoved] = useState(0);
  const groups = (source.data?.statuses ?? []).map((group) => ({
    ...group,
    to: chosen.has(group.status) ? chosen.get(group.status) : group.suggested,
  }));
  const moving = groups.filter(({ to }) => to);
  const count = moving.reduce((sum, group) => sum + group.count, 0);

  const form = useForm({
    onSubmit: async () => {
      setMoved(0);
      const total = await moveCases(published, Object.fromEntries(moving.map(({ status, to }) => [status, to])), setMoved);
      showMessage({ message: `Moved ${countOf(total, 'case')} to version ${published.version}.`, type: 'success' });
      navigation.goBack();
    },
  });

  const footer = (groups.length > 0 || form.busy) && (
    <Stack>
      {Boolean(form.error) && (
        <Notice tone="danger" title={moved ? `Stopped after ${countOf(moved, 'case')}` : 'Nothing was moved'} message={form.error} />
      )}
      <Stack row wrap>
        <Button grow kind="secondary" label="Not now" disabled={form.busy} onPress={() => navigation.goBack()} />
        <Button
          grow
          label={form.busy ? `Moved ${moved}…` : `Move ${countOf(count, 'case')}`}
          disabled={count === 0}
          busy={form.busy}
          onPress={form.submit}
        />
      </Stack>
    </Stack>
  );
  const options = published ? [...openStatusesOf(published).map((status) => ({ value: status, label: status })), STAY] : [];

  return (
    <Screen title="Move open cases" subtitle={published && `To version ${published.version} of ${value.name}`} footer={footer}>
      <ScrollBody gap={20}>
        {!source.data && <LoadState source={source} />}
        {source.data && groups.length === 0 && (
          <EmptyState icon="check" title="No cases to move" message="Every open case follows the newest version." />
        )}
        {groups.length > 0 && (
          <Text>
            These cases follow an earlier workflow version, and can finish under it. To have them follow the new one, choose a status for each group.
            Every move is recorded in the case's History.
          </Text>
        )}
        {groups.map(({ status, count: size, to }) => (
          <SelectField
            key={status}
            label={`${countOf(size, 'case')} in ${status}`}
            options={options}
            value={to}
            onChange={(next) => setChosen(new Map([...chosen, [status, next]]))}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default withBuilder(MoveCases);
