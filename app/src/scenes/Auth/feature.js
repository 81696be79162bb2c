import AcceptInvite from './AcceptInvite';
import NewOrganization from './NewOrganization';
import ResetPassword from './ResetPassword';
import SignIn from './SignIn';

export default {
  screens: [
    { name: 'SignIn', path: 'sign-in', component: SignIn },
    { name: 'NewOrganization', path: 'new-organization', component: NewOrganization },
    { name: 'AcceptInvite', path: 'accept-invite', component: AcceptInvite },
    { name: 'ResetPassword', path: 'reset-password', component: ResetPassword },
  ],
};
