import SignIn from './SignIn';

export default { screens: [{ name: 'SignIn', path: 'sign-in', component: SignIn }] };
