import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { describeObstacles } from '#rules/editing/fit';
import { openStatusesOf } from '#rules/editing/moves';
import { countOf } from '#rules/text';
import Button from '../../../components/Button';
import CheckField from '../../../components/CheckField';
import EmptyState from '../../../components/EmptyState';
import LoadState from '../../../components/LoadState';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { moveCases, useCasesToMove } from '../../../recoil/versions';
import useForm from '../../../utils/useForm';
import withBuilder from '../withBuilder';

const STAY = { value: null, label: 'Leave them as they are' };

const countAll = (groups) => groups.reduce((sum, { count }) => sum + count, 0);

const MoveCases = ({ builder: { id, value, published, scope }, navigation }) => {
  const source = useCasesToMove(id);
  const [chosen, setChosen] = useState(new Map());
  const [moved, setMoved] = useState(0);
  const [movesStranded, setMovesStranded] = useState(false);
  const groups = (source.data?.statuses ?? []).map((group) => {
    const to = chosen.has(group.status) ? chosen.get(group.status) : group.suggested;
    return { ...group, to, stranded: group.stranded?.find(({ status }) => status === to) };
  });
  const moving = groups.filter(({ to }) => to);
  const stranded = countAll(moving.flatMap((group) => group.stranded ?? []));
  const count = countAll(moving) - (movesStranded ? 0 : stranded);

  const form = useForm({
    onSubmit: async () => {
      setMoved(0);
      const statusMap = Object.fromEntries(moving.map(({ status, to }) => [status, to]));
      const total = await moveCases(published, { statusMap, skipStranded: !movesStranded }, setMoved);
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
        {groups.map((group) => (
          <Stack key={group.status}>
            <SelectField
              label={`${countOf(group.count, 'case')} in ${group.status}`}
              options={options}
              value={group.to}
              onChange={(next) => setChosen(new Map([...chosen, [group.status, next]]))}
            />
            {Boolean(group.stranded) && source.data.version === published.version && (
              <Notice
                tone="warning"
                title={`${countOf(group.stranded.count, 'case')} could never be closed from ${group.to}`}
                message={`A case keeps the form that it was filed with. That form ${describeObstacles(published, group.stranded.transitions, scope)}.`}
              />
            )}
          </Stack>
        ))}
        {stranded > 0 && (
          <CheckField
            label={`Also move the ${countOf(stranded, 'case')} that could never be closed`}
            help="Otherwise such a case stays under its own version, and can finish there."
            value={movesStranded}
            onChange={setMovesStranded}
          />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default withBuilder(MoveCases);
