import AutomationEditor from './form/AutomationEditor';
import FieldEditor from './form/FieldEditor';
import TypeBuilder from './form/TypeBuilder';
import TypeList from './form/TypeList';
import MoveCases from './publishing/MoveCases';
import Review from './publishing/Review';
import Version from './publishing/Version';
import Versions from './publishing/Versions';
import TransitionEditor from './workflow/TransitionEditor';
import WorkflowBuilder from './workflow/WorkflowBuilder';
import WorkflowList from './workflow/WorkflowList';

const screens = [
  { name: 'Types', path: 'types', component: TypeList },
  { name: 'TypeBuilder', path: 'types/:id', component: TypeBuilder },
  { name: 'FieldEditor', path: 'types/:id/field', component: FieldEditor },
  { name: 'AutomationEditor', path: 'types/:id/automations/:index', component: AutomationEditor },
  { name: 'Workflows', path: 'workflows', component: WorkflowList },
  { name: 'WorkflowBuilder', path: 'workflows/:id', component: WorkflowBuilder },
  { name: 'TransitionEditor', path: 'workflows/:id/transitions/:index', component: TransitionEditor },
  { name: 'MoveCases', path: 'workflows/:id/move', component: MoveCases },
  { name: 'Review', path: 'review/:id', component: Review },
  { name: 'Versions', path: 'versions/:id', component: Versions },
  { name: 'Version', path: 'versions/:id/:version', component: Version },
];

export default { screens: screens.map((screen) => ({ ...screen, roles: ['director'] })) };
