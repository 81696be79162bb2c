import { rowTitle } from '#rules/forms/format';
import { MAX_ROWS } from '#rules/forms/limits';
import BoundFields from '../BoundFields';
import Rows from '../Rows';

// It also gets `renderRow(row, index)`, which draws the questions of one row.
const Input = ({ field, value, ...input }) => (
  <Rows
    rows={Array.isArray(value) ? value : []}
    max={field.max ?? MAX_ROWS}
    titleOf={(index) => rowTitle(field, index)}
    addLabel={`Add ${field.label.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase())}`}
    {...input}
  />
);

const Settings = ({ setting }) => <BoundFields labels={['Fewest entries', 'Most entries']} setting={setting} />;

export default { Input, Settings };
