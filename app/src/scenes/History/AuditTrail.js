import { useState } from 'react';
import { ENTITY_CHOICES } from '#rules/history/describe';
import { timesOfPeriod } from '#rules/history/requests';
import EmptyState from '../../components/EmptyState';
import FilterPills from '../../components/FilterPills';
import List from '../../components/List';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTrail } from '../../recoil/history';
import { useMembers } from '../../recoil/organization';
import { deviceZone } from '../../services/session/clock';
import AuditEventRow from './AuditEventRow';
import AuditEventWords from './AuditEventWords';
import PeriodPill from './PeriodPill';

const byLabel = (a, b) => a.label.localeCompare(b.label);

const AuditTrail = ({ navigation }) => {
  const [filters, setFilters] = useState({});
  const [period, setPeriod] = useState({});
  const [opened, setOpened] = useState(null);
  const zone = deviceZone();
  const source = useTrail({ ...filters, ...timesOfPeriod(period, zone) });
  const members = useMembers().map(({ id, displayName, active }) => ({ value: id, label: active ? displayName : `${displayName} (deactivated)` }));
  const menus = [
    { name: 'entity', label: 'What', options: ENTITY_CHOICES },
    { name: 'actorId', label: 'Who', options: members.sort(byLabel) },
  ];
  const clear = () => {
    setFilters({});
    setPeriod({});
  };
  const open = (auditEvent) =>
    auditEvent.words.caseNumber ? navigation.navigate('PastCase', { id: auditEvent.incidentId, seq: String(auditEvent.seq) }) : setOpened(auditEvent);

  return (
    <Screen
      title="Audit trail"
      header={
        <FilterPills menus={menus} value={filters} onChange={setFilters}>
          <PeriodPill value={period} zone={zone} onChange={setPeriod} />
        </FilterPills>
      }>
      <List
        source={source}
        empty={<EmptyState icon="history" title="Nothing matches" action={{ label: 'Clear the filters', onPress: clear }} />}
        renderItem={(auditEvent, index) => (
          <AuditEventRow auditEvent={auditEvent} last={index === source.items.length - 1} onPress={() => open(auditEvent)}>
            {Boolean(auditEvent.words.caseNumber) && <Text variant="caption" tone="primary" bold>{`Case #${auditEvent.words.caseNumber}`}</Text>}
          </AuditEventRow>
        )}
      />
      {opened && (
        <Sheet title={`Event ${opened.seq}`} onClose={() => setOpened(null)}>
          <Stack>
            <AuditEventWords auditEvent={opened} />
          </Stack>
        </Sheet>
      )}
    </Screen>
  );
};

export default AuditTrail;
