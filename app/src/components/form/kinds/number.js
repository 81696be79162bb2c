import NumberField from '../../NumberField';
import BoundFields from '../BoundFields';

const Input = ({ field, path, ...input }) => <NumberField signed={!(field.min >= 0)} {...input} />;

const Settings = ({ setting }) => <BoundFields signed labels={['Minimum', 'Maximum']} setting={setting} />;

const RuleInput = (input) => <NumberField signed {...input} />;

export default { Input, Settings, RuleInput };
