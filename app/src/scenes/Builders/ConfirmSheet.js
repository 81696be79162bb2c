import FormSheet from '../../components/FormSheet';
import useForm from '../../utils/useForm';

const ConfirmSheet = ({ onConfirm, ...sheet }) => <FormSheet form={useForm({ onSubmit: onConfirm })} {...sheet} />;

export default ConfirmSheet;
