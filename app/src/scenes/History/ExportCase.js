import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { exportCase } from '../../recoil/exports';
import { useUploads } from '../../recoil/uploads';
import useForm from '../../utils/useForm';

const CONTENTS = [
  { icon: 'file-document-outline', title: 'A PDF to read', detail: 'The report, its corrections, notes, costs, risk and history.' },
  { icon: 'image-multiple-outline', title: 'The original photos and videos', detail: 'A sealed one appears only as its hash.' },
  { icon: 'shield-check-outline', title: 'Proof that nothing was altered', detail: "Anyone can check it with your organization's key." },
];

const ExportCase = ({ caseContext: { incident }, onClose }) => {
  const isBehind = useUploads(incident.id).length > 0 || incident.pending;
  const form = useForm({ onSubmit: () => exportCase(incident) });
  return (
    <FormSheet title={`Export case #${incident.number}`} form={form} submitLabel="Save case bundle" onClose={onClose}>
      {CONTENTS.map(({ icon, title, detail }) => (
        <Stack key={title} row gap={12} align="flex-start">
          <Icon name={icon} tone="primary" size={24} />
          <Stack grow gap={0}>
            <Text bold>{title}</Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Stack>
        </Stack>
      ))}
      {isBehind && <Notice tone="warning" message="Some of your work on this case is still on this device, and will not be in the bundle." />}
      <Text variant="caption" tone="muted">
        It holds personal details, so the export is recorded in the history of the case.
      </Text>
    </FormSheet>
  );
};

export default ExportCase;
