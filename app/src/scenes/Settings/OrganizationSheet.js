import { organizationChangeInput } from '#rules/accounts/inputs';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import { renameOrganization } from '../../recoil/account';
import useForm from '../../utils/useForm';

const OrganizationSheet = ({ organization: { name }, onClose }) => {
  const form = useForm({ schema: organizationChangeInput, initial: { name }, onSubmit: renameOrganization });
  return (
    <FormSheet title="Rename the organization" form={form} onClose={onClose}>
      <TextField label="Name" help="Members see it in the app, on invites and on exported cases." autoCapitalize="words" {...form.field('name')} />
    </FormSheet>
  );
};

export default OrganizationSheet;
