import { useState } from 'react';
import styled from 'styled-components/native';
import { describeEntryIn, describeOriginal } from '#rules/history/entries';
import LabelledValue from '../../components/LabelledValue';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { color, TOUCH_SIZE } from '../../utils/theme';
import Revised from './Revised';
import { useEntryContext } from './useEntryWords';

/** One entry of a report. A corrected one is marked, and a tap shows what it replaced. */
const Entry = ({ caseContext, path }) => {
  const context = useEntryContext(caseContext);
  const [open, setOpen] = useState(false);
  const revision = caseContext.incident.revisions[path];
  const { label, text } = describeEntryIn(caseContext.incident, path, context);
  const value = <LabelledValue label={label} value={text} />;
  if (!revision?.corrected) return value;
  return (
    <Revised>
      {value}
      <Toggle aria-label={`${label} was corrected. ${open ? 'Hide' : 'Show'} the original`} aria-expanded={open} onPress={() => setOpen(!open)}>
        <Tag label="Corrected" tone="info" icon="pencil-outline" />
        <Text variant="caption" tone="info" bold>
          {open ? 'Hide the original' : 'Show the original'}
        </Text>
      </Toggle>
      {open && (
        <Original>
          <Text variant="caption" tone="info" bold>
            Originally
          </Text>
          <Text selectable>{describeOriginal(caseContext.incident, path, context).text}</Text>
        </Original>
      )}
    </Revised>
  );
};

const Toggle = styled(Touchable)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-height: ${TOUCH_SIZE}px;
  margin: -8px 0 -12px;
  padding: 12px 0;
`;

const Original = styled.View`
  gap: 2px;
  margin-top: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background-color: ${color('infoSoft')};
`;

export default Entry;
