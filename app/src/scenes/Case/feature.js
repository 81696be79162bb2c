import CaseScreen from './CaseScreen';
import CorrectionScreen from './CorrectionScreen';

export default {
  screens: [
    { name: 'Case', path: 'case/:id/:tab?', component: CaseScreen },
    { name: 'Correction', path: 'correct/:id', component: CorrectionScreen },
  ],
};
