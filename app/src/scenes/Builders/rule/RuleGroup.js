import { useState } from 'react';
import styled from 'styled-components/native';
import { describeCondition, nameQuestion, scopeOf } from '#rules/conditions/describe';
import { isSingleTest, readGroup, writeGroup } from '#rules/editing/conditions';
import { replaceAt } from '#rules/editing/lists';
import Button from '../../../components/Button';
import ChoiceField from '../../../components/ChoiceField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { color } from '../../../utils/theme';
import PickedRow from '../PickedRow';
import TestSheet from './TestSheet';

const MATCHES = [
  { value: 'all', label: 'All', joint: 'and' },
  { value: 'any', label: 'Any', joint: 'or' },
  { value: 'none', label: 'None', joint: 'nor' },
  { value: 'notAll', label: 'Not all', joint: 'and' },
];

const Part = ({ part, name, scope, onChange, onEdit }) => {
  if (isSingleTest(part)) return <PickedRow words={describeCondition(part, scope)} onPress={onEdit} onRemove={() => onChange(null)} />;
  if (!part.some) {
    return (
      <Nest role="group" aria-label={`Group ${name}`}>
        <RuleGroup condition={part} name={name} scope={scope} onChange={onChange} />
      </Nest>
    );
  }
  const title = `For some ${nameQuestion(part, scope, String)}`;
  return (
    <Nest role="group" aria-label={title}>
      <Text variant="label">{title}</Text>
      <RuleGroup
        outermost
        condition={part.some}
        name={name}
        scope={{ ...scopeOf(part, scope), repeatKey: part.fieldKey }}
        onChange={(some) => onChange(some && { ...part, some })}
      />
    </Nest>
  );
};

/** The parts of a rule, of which all, any or none must hold. A part is a test or another group. `onChange` gets null once it is empty. */
const RuleGroup = ({ condition, outermost, name, scope, onChange }) => {
  const [picking, setPicking] = useState(null);
  const { match, parts } = readGroup(condition);
  const change = (changes) => onChange(writeGroup({ match, parts, ...changes }, outermost));
  const setPart = (index, part) => change({ parts: part ? replaceAt(parts, index, part) : replaceAt(parts, index) });
  const pick = (test) => setPart(picking.index, picking.asGroup ? { [match === 'any' ? 'all' : 'any']: [test] } : test);
  const { joint } = MATCHES.find(({ value }) => value === match);

  return (
    <Stack gap={6}>
      {(parts.length > 1 || !outermost || match !== 'all') && (
        <ChoiceField
          help="Which of these must be true?"
          options={MATCHES.filter(({ value }) => value !== 'notAll' || match === value)}
          value={match}
          onChange={(next) => change({ match: next })}
        />
      )}
      {parts.map((part, index) => (
        <Stack key={index} gap={6}>
          {index > 0 && (
            <Text variant="caption" tone="primary" bold>
              {joint}
            </Text>
          )}
          <Part
            part={part}
            name={[name, index + 1].filter(Boolean).join('.')}
            scope={scope}
            onChange={(next) => setPart(index, next)}
            onEdit={() => setPicking({ index })}
          />
        </Stack>
      ))}
      <Stack row wrap gap={0}>
        <Add kind="quiet" icon="plus" label="Add condition" onPress={() => setPicking({ index: parts.length })} />
        {parts.length > 0 && <Add kind="quiet" icon="plus" label="Add group" onPress={() => setPicking({ index: parts.length, asGroup: true })} />}
      </Stack>
      {picking && (
        <TestSheet
          title={picking.asGroup ? "The group's first condition" : 'Condition'}
          test={parts[picking.index]}
          scope={scope}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </Stack>
  );
};

const Nest = styled.View`
  gap: 6px;
  padding-left: 8px;
  border-left-width: 3px;
  border-color: ${color('primary')};
`;

const Add = styled(Button)`
  gap: 4px;
  padding: 10px 16px 10px 0;
`;

export default RuleGroup;
