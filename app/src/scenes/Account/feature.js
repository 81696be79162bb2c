import Account from './Account';
import NoticeBanner from './NoticeBanner';

export default { screens: [{ name: 'Account', path: 'account', component: Account }], Banner: NoticeBanner };
