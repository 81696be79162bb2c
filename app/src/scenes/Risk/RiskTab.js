import { useState } from 'react';
import { permissionsFor } from '#rules/access/cases';
import { governingAssessment, IMPACTS, LIKELIHOODS } from '#rules/risk/risk';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import LabelledValue from '../../components/LabelledValue';
import List from '../../components/List';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import { useCaseEntries } from '../../recoil/resources';
import { useMember } from '../../recoil/session';
import RiskScore from './RiskScore';
import RiskSheet from './RiskSheet';

const Assessment = ({ assessment, governs, zone }) => {
  const { likelihood, impact, mitigation, assessedBy, assessedAt, pending, refused } = assessment;
  const nameOf = useMemberName();
  return (
    <Card testID="assessment">
      <Stack row wrap justify="space-between">
        <RiskScore {...assessment} />
        {pending && <PendingTag refused={refused} />}
        {!refused && <Tag label={governs ? 'Current' : 'Earlier'} tone={governs ? 'primary' : 'muted'} />}
      </Stack>
      <Text>{`Likelihood ${likelihood} (${LIKELIHOODS[likelihood - 1]}) × impact ${impact} (${IMPACTS[impact - 1]})`}</Text>
      {Boolean(mitigation) && <LabelledValue label="Mitigation" value={mitigation} />}
      <Text variant="caption" tone="muted">{`${nameOf(assessedBy)} · ${formatDateTime(assessedAt, zone)}`}</Text>
    </Card>
  );
};

const RiskTab = ({ caseContext }) => {
  const member = useMember();
  const source = useCaseEntries(caseContext, 'risk');
  const [assessing, setAssessing] = useState(false);
  const mayAssess = Boolean(member) && permissionsFor(caseContext, member).assessRisk;
  const current = governingAssessment(source.items.filter(({ refused }) => !refused).reverse());
  const items = [...source.items].sort((a, b) => b.assessedAt.localeCompare(a.assessedAt));
  return (
    <>
      <List
        source={{ ...source, items }}
        header={
          mayAssess && (
            <Button
              kind="secondary"
              icon="shield-alert-outline"
              label={current ? 'Assess again' : 'Assess risk'}
              onPress={() => setAssessing(true)}
            />
          )
        }
        renderItem={(assessment) => (
          <Assessment assessment={assessment} governs={assessment === current} zone={caseContext.site?.timeZone ?? 'UTC'} />
        )}
        empty={
          <EmptyState
            icon="shield-alert-outline"
            title="Not assessed yet"
            message={
              mayAssess ? 'Rate how likely it is to happen again, and how bad that would be.' : 'An investigator or a director assesses the risk.'
            }
          />
        }
      />
      {assessing && <RiskSheet caseContext={caseContext} onClose={() => setAssessing(false)} />}
    </>
  );
};

export default RiskTab;
