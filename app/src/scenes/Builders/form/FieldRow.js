import styled from 'styled-components/native';
import { describeCondition } from '#rules/conditions/describe';
import { depthOf } from '#rules/editing/fields';
import { hasOptions, holdsFields, kindOf } from '#rules/forms/kinds/index';
import { countOf } from '#rules/text';
import Text from '../../../components/Text';
import PartRow from '../PartRow';
import ShiftButtons from '../ShiftButtons';

const summaryOf = (field) =>
  [kindOf(field).name, hasOptions(field) && countOf(field.options.length, 'option'), field.required && 'Required'].filter(Boolean).join(' · ');

/** A field in the builder's list. With `onShift` it has arrows, and does not open. */
const FieldRow = ({ builder, node, onOpen, onShift }) => {
  const { field, at, parent, repeat } = node;
  const neighbours = parent?.field.fields ?? builder.value.fields;
  const rule = (lead, condition) =>
    condition && (
      <Text variant="caption" tone="info">
        {`${lead} ${describeCondition(condition, { ...builder.scope, repeatKey: repeat?.key })}`}
      </Text>
    );
  return (
    <Indent $depth={depthOf(node)}>
      <Row
        builder={builder}
        at={at}
        icon={node.kind.icon}
        title={field.label || 'No label'}
        detail={summaryOf(field)}
        aside={onShift && <ShiftButtons name={field.label} index={neighbours.indexOf(field)} count={neighbours.length} onShift={onShift} />}
        onPress={onShift ? undefined : onOpen}
        $holds={holdsFields(field)}>
        {!onShift && rule('Show when', field.showIf)}
        {!onShift && rule('Required when', field.requiredIf)}
      </Row>
    </Indent>
  );
};

export const Indent = styled.View`
  padding-left: ${({ $depth }) => $depth * 16}px;
`;

const Row = styled(PartRow)`
  background-color: ${({ theme, $holds }) => theme.colors[$holds ? 'primarySoft' : 'card']};
`;

export default FieldRow;
