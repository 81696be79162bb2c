import FormSheet from '../../components/FormSheet';
import Text from '../../components/Text';
import { exportIncidents } from '../../recoil/exports';
import useForm from '../../utils/useForm';

const ExportSheet = ({ filters, onClose }) => {
  const form = useForm({ onSubmit: () => exportIncidents(filters) });
  const which = Object.keys(filters).length ? 'every incident that matches your search and filters' : 'every incident that you can see';
  return (
    <FormSheet title="Export incidents" message={`A spreadsheet of ${which}, with all answers.`} form={form} submitLabel="Save CSV" onClose={onClose}>
      <Text variant="caption" tone="muted">
        It holds personal details, so the export is recorded in the audit trail. Reports that are still pending sync are not in it.
      </Text>
    </FormSheet>
  );
};

export default ExportSheet;
