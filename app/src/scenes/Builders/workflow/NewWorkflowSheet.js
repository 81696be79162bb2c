import { newWorkflow } from '#rules/editing/content';
import { beginCopy } from '../../../recoil/editing';
import NameSheet from '../NameSheet';

const NewWorkflowSheet = ({ workflows, onCreated, onClose }) => (
  <NameSheet
    title="New workflow"
    help="It starts with Open and Closed, and you add the steps between."
    taken={workflows.map(({ value }) => value.name)}
    onName={(name) => onCreated(beginCopy('workflow', newWorkflow(name)))}
    onClose={onClose}
  />
);

export default NewWorkflowSheet;
