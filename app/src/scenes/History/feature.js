import AuditTrail from './AuditTrail';
import PastCase from './PastCase';

export default {
  screens: [
    { name: 'AuditTrail', path: 'audit', component: AuditTrail, roles: ['director'] },
    { name: 'PastCase', path: 'past/:id/:seq', component: PastCase },
  ],
};
