import { useNavigation } from '@react-navigation/native';
import { nameTransition } from '#rules/editing/workflow';
import { capitalize } from '#rules/text';
import Card from '../../../components/Card';
import Section from '../../../components/Section';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Icon from '../../../icons/Icon';
import { Finding } from '../Findings';

/** What a path is about, and the screen on which it is mended. */
const placeOf = ({ id, kind, value, form, screen, types }, path) => {
  const [part, index] = path.split('.');
  const node = kind === 'type' && form.nodes.findLast(({ at }) => path.startsWith(`${at}.`));
  if (node) return [node.field.label || 'A question with no label', 'FieldEditor', { id, at: node.at }];
  if (part === 'automations' && index) return [value.automations[index].name || 'An automation', 'AutomationEditor', { id, index }];
  if (part === 'transitions' && index) return [capitalize(nameTransition(value.transitions[index])), 'TransitionEditor', { id, index }];
  if (part === 'types') return [types.find((type) => type.id === index).value.name, 'Review', { id: index }];
  if (part === 'workflowId' && index) return ['Its workflow', 'WorkflowBuilder', { id: value.workflowId }];
  if (part === 'name' || part === 'workflowId') return ['Settings', screen, { id, tab: 'settings' }];
  return [(part === 'statuses' && value.statuses[index]) || value.name, screen, { id }];
};

/** The `problems` or `warnings` of some builders, each leading to its place. */
const FindingList = ({ title, tone, builders, of }) => {
  const navigation = useNavigation();
  const rows = builders.flatMap((builder) =>
    Object.entries(builder[of]).map(([path, message]) => {
      const [name, screen, params] = placeOf(builder, path);
      return (
        <Card row key={`${builder.id}.${path}`} onPress={() => navigation.push(screen, params)}>
          <Stack grow gap={2}>
            <Text bold>{name}</Text>
            <Finding tone={tone} message={message} />
          </Stack>
          <Icon name="chevron-right" />
        </Card>
      );
    })
  );
  return rows.length > 0 && <Section title={title}>{rows}</Section>;
};

export default FindingList;
