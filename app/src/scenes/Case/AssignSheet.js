import { useState } from 'react';
import { ASSIGNED_MEANWHILE, assignmentInput, isAssignable } from '#rules/cases/assign';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { assignCase } from '../../recoil/incidents';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import useForm from '../../utils/useForm';
import AssigneeField from './AssigneeField';

const TITLE = 'Assign the case';

const AssignSheet = ({ caseContext, onClose }) => {
  const member = useMember();
  const nameOf = useMemberName();
  const present = caseContext.incident.assigneeId;
  const [seen] = useState(present);
  const form = useForm({
    schema: assignmentInput,
    initial: { assigneeId: present ?? undefined },
    onSubmit: ({ assigneeId }) => assigneeId !== present && assignCase(caseContext, assigneeId),
  });

  if (!isAssignable(caseContext)) {
    return (
      <Sheet title={TITLE} onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
        <Notice tone="warning" title="This case has just been closed" message="Its assignee was not changed. Reopen it to assign it." />
      </Sheet>
    );
  }

  const isOvertaken = present !== seen && present !== form.values.assigneeId;
  const news = present ? `It is now assigned to ${nameOf(present)}.` : 'It is now assigned to nobody.';
  return (
    <FormSheet
      title={TITLE}
      form={{ ...form, dirty: false, error: form.error === ASSIGNED_MEANWHILE ? undefined : form.error }}
      submitLabel={isOvertaken ? 'Reassign anyway' : 'Save'}
      onClose={onClose}>
      {isOvertaken && <Notice tone="warning" title="Someone else assigned this case first" message={news} />}
      <AssigneeField nobody={Boolean(present)} help="An officer sees a case for as long as it is theirs." {...form.field('assigneeId')} />
      {form.values.assigneeId !== member.id && (
        <Button kind="secondary" icon="account-check-outline" label="Choose me" onPress={() => form.set('assigneeId', member.id)} />
      )}
    </FormSheet>
  );
};

export default AssignSheet;
