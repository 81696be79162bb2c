import FormSheet from './FormSheet';
import useForm from '../utils/useForm';

/** Asks before a step, and shows why if it fails. */
const ConfirmSheet = ({ onConfirm, ...props }) => <FormSheet form={useForm({ onSubmit: onConfirm })} {...props} />;

export default ConfirmSheet;
