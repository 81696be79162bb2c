import { useState } from 'react';
import styled from 'styled-components/native';
import { fold } from '#rules/text';
import { SEVERITIES } from '#rules/vocabulary';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import LevelTag from '../../components/LevelTag';
import ScrollBody from '../../components/ScrollBody';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import Icon from '../../icons/Icon';
import { useHabits } from '../../recoil/drafts';
import { useTypes } from '../../recoil/organization';
import { syncNow } from '../../services/sync/triggers';

const SEARCH_FROM = 9;

// The gravest come first, so that an emergency is never below the fold.
const byUrgency = (a, b) => SEVERITIES.indexOf(b.defaultSeverity) - SEVERITIES.indexOf(a.defaultSeverity) || a.name.localeCompare(b.name);

const NoTypes = ({ loaded }) => (
  <EmptyState
    icon="clipboard-text-outline"
    title="No incident types"
    message={loaded ? 'Every type is archived. A director can restore one in Settings.' : 'Connect once, and this device keeps them for use offline.'}
    action={{ label: 'Check again', onPress: syncNow }}
  />
);

/** The types that can be reported, those that this member used last on top. */
const TypeList = ({ onChoose }) => {
  const all = useTypes();
  const habits = useHabits();
  const [search, setSearch] = useState('');
  // Nothing shows until the order is known, so that no row moves under a thumb.
  if (!habits) return null;

  const types = all.filter((type) => !type.archived);
  const matches = types.filter((type) => fold(type.name).includes(fold(search))).sort(byUrgency);
  const recent = habits.typeIds.flatMap((id) => matches.filter((type) => type.id === id));
  const others = matches.filter((type) => !recent.includes(type));
  const rows = (list) =>
    list.map((type) => (
      <Row key={type.id} row aria-label={type.name} onPress={() => onChoose(type)}>
        <Stack row wrap grow justify="space-between">
          <Text variant="heading" role="none">
            {type.name}
          </Text>
          <LevelTag level={type.defaultSeverity} />
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    ));

  return (
    <ScrollBody>
      {types.length >= SEARCH_FROM && (
        <TextField aria-label="Search types" placeholder="Search" value={search} onChange={setSearch} autoCorrect={false} />
      )}
      {recent.length > 0 && <Section title="Recent">{rows(recent)}</Section>}
      {others.length > 0 && (recent.length > 0 ? <Section title="Other types">{rows(others)}</Section> : <Stack gap={10}>{rows(others)}</Stack>)}
      {types.length === 0 && <NoTypes loaded={all.length > 0} />}
      {types.length > 0 && matches.length === 0 && (
        <EmptyState icon="text-search" title="Nothing matches" action={{ label: 'Show all types', onPress: () => setSearch('') }} />
      )}
    </ScrollBody>
  );
};

const Row = styled(Card)`
  min-height: 64px;
`;

export default TypeList;
