import { assignmentInput } from '#rules/cases/assign';
import FormSheet from '../../components/FormSheet';
import { assignCase } from '../../recoil/incidents';
import useForm from '../../utils/useForm';
import AssigneeField from './AssigneeField';

const AssignSheet = ({ file, onClose }) => {
  const present = file.incident.assigneeId;
  const form = useForm({
    schema: assignmentInput,
    initial: { assigneeId: present ?? undefined },
    onSubmit: ({ assigneeId }) => assigneeId !== present && assignCase(file, assigneeId),
  });
  return (
    <FormSheet title="Assign the case" form={form} onClose={onClose}>
      <AssigneeField nobody={Boolean(present)} help="An officer sees a case for as long as it is theirs." {...form.field('assigneeId')} />
    </FormSheet>
  );
};

export default AssignSheet;
