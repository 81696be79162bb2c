import { WIDGET_TITLES } from '#rules/dashboard/layout';
import { capitalize } from '#rules/text';
import { SEVERITIES } from '#rules/vocabulary';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import { useSites, useTypes } from '../../recoil/organization';
import useForm from '../../utils/useForm';

const KINDS = Object.entries(WIDGET_TITLES).map(([value, label]) => ({ value, label }));
const orAll = (options) => [{ value: undefined, label: 'All' }, ...options];
const named = (list) => orAll(list.map(({ id, name }) => ({ value: id, label: name })));

/** Chooses a widget's kind and filter. Without `widget` it is a new one. */
const WidgetSheet = ({ widget, onSave, onClose }) => {
  const form = useForm({
    initial: { kind: widget?.kind ?? KINDS[0].value, ...widget?.filter },
    onSubmit: ({ kind, ...filter }) => onSave({ kind, filter }),
  });
  return (
    <FormSheet title={widget ? 'Edit widget' : 'Add widget'} form={form} onClose={onClose}>
      <SelectField label="Widget" options={KINDS} {...form.field('kind')} />
      <SelectField label="Site" options={named(useSites())} {...form.field('siteId')} />
      <SelectField label="Incident type" options={named(useTypes())} {...form.field('typeId')} />
      <SelectField label="Severity" options={orAll(SEVERITIES.map((value) => ({ value, label: capitalize(value) })))} {...form.field('severity')} />
    </FormSheet>
  );
};

export default WidgetSheet;
