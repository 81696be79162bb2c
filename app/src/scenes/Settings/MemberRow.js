import { capitalize } from '#rules/text';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

const MemberRow = ({ member, isSelf, ...props }) => (
  <Card row {...props}>
    <Avatar member={member} />
    <Stack grow gap={2}>
      <Text bold>{member.displayName}</Text>
      <Text variant="caption" tone="muted">
        {member.email}
      </Text>
      <Stack row wrap gap={4}>
        <Tag label={capitalize(member.role)} tone={member.active ? 'primary' : 'muted'} />
        {isSelf && <Tag label="You" tone="info" />}
        {!member.active && <Tag label="Deactivated" tone="warning" />}
      </Stack>
    </Stack>
    {props.onPress && <Icon name="chevron-right" />}
  </Card>
);

export default MemberRow;
