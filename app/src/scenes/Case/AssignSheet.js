import { assignmentInput } from '#rules/cases/assign';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import { assignCase } from '../../recoil/incidents';
import { useMember } from '../../recoil/session';
import useForm from '../../utils/useForm';
import AssigneeField from './AssigneeField';

const AssignSheet = ({ file, onClose }) => {
  const member = useMember();
  const present = file.incident.assigneeId;
  const form = useForm({
    schema: assignmentInput,
    initial: { assigneeId: present ?? undefined },
    onSubmit: ({ assigneeId }) => assigneeId !== present && assignCase(file, assigneeId),
  });
  return (
    <FormSheet title="Assign the case" form={{ ...form, dirty: false }} onClose={onClose}>
      <AssigneeField nobody={Boolean(present)} help="An officer sees a case for as long as it is theirs." {...form.field('assigneeId')} />
      {form.values.assigneeId !== member.id && (
        <Button kind="secondary" icon="account-check-outline" label="Choose me" onPress={() => form.set('assigneeId', member.id)} />
      )}
    </FormSheet>
  );
};

export default AssignSheet;
