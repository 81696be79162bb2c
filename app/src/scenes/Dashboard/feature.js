import ArrangeWidgets from './ArrangeWidgets';

export default { screens: [{ name: 'ArrangeWidgets', path: 'arrange', component: ArrangeWidgets, roles: ['director'] }] };
