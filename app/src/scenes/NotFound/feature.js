import NotFound from './NotFound';

export default { screens: [{ name: 'NotFound', path: 'not-found', component: NotFound }] };
