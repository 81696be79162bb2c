import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { permissionsFor } from '#rules/access/cases';
import HeaderTabs from '../../components/HeaderTabs';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import { useCase } from '../../recoil/incidents';
import { useMember } from '../../recoil/session';
import useKeyboardOpen from '../../utils/useKeyboardOpen';
import CostsTab from '../Costs/CostsTab';
import ExportCase from '../History/ExportCase';
import HistoryTab from '../History/HistoryTab';
import MediaTab from '../Media/MediaTab';
import RiskTab from '../Risk/RiskTab';
import ActionSheet from './ActionSheet';
import AssignSheet from './AssignSheet';
import CaseHeader from './CaseHeader';
import DetailsTab from './DetailsTab';
import NotesTab from './NotesTab';

const LOW_WINDOW = 480;

const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'notes', label: 'Notes', Content: NotesTab },
  { value: 'media', label: 'Media', Content: MediaTab },
  { value: 'costs', label: 'Time & Expenses', Content: CostsTab },
  { value: 'risk', label: 'Risk', Content: RiskTab },
  { value: 'history', label: 'History', Content: HistoryTab },
];

const OpenCase = ({ source, tab, navigation }) => {
  const { caseContext } = source;
  const { incident } = caseContext;
  const [sheet, setSheet] = useState(null);
  const typing = useKeyboardOpen();
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  const { value, Content } = TABS.find((candidate) => candidate.value === tab) ?? TABS[0];
  const member = useMember();
  const onTab = (chosen) => navigation.setParams({ tab: chosen });
  const onCorrect = () => navigation.navigate('Correction', { id: incident.id });
  const close = () => setSheet(null);
  const assessRisk = () => {
    close();
    onTab('risk');
  };

  const actions = [
    permissionsFor(caseContext, member).correct && { icon: 'pencil-outline', label: 'Correct', onPress: onCorrect },
    Boolean(incident.number) && { icon: 'tray-arrow-up', label: 'Export case', caption: 'Export', onPress: () => setSheet({ name: 'export' }) },
  ];
  // On a small phone the keyboard and the whole header would leave no room to type, nor would a phone on its side leave room to read.
  const header = (
    <>
      {!typing && !(isLow && Content) && (
        <CaseHeader
          caseContext={caseContext}
          onAssign={() => setSheet({ name: 'assign' })}
          onAction={(action) => setSheet({ name: 'action', action })}
        />
      )}
      <HeaderTabs tabs={TABS} value={value} onChange={onTab} />
    </>
  );
  return (
    <Screen title={incident.number ? `Case #${incident.number}` : 'New report'} subtitle={incident.title} actions={actions} header={header}>
      {Content ? <Content caseContext={caseContext} /> : <DetailsTab source={source} />}
      {sheet?.name === 'action' && <ActionSheet caseContext={caseContext} action={sheet.action} onAssessRisk={assessRisk} onClose={close} />}
      {sheet?.name === 'assign' && <AssignSheet caseContext={caseContext} onClose={close} />}
      {sheet?.name === 'export' && <ExportCase caseContext={caseContext} onClose={close} />}
    </Screen>
  );
};

const CaseScreen = ({ navigation, route: { params } }) => {
  const source = useCase(params.id);
  if (source.caseContext?.site) return <OpenCase key={params.id} source={source} tab={params.tab} navigation={navigation} />;
  return (
    <Screen title="Case">
      <LoadState source={source} />
    </Screen>
  );
};

export default CaseScreen;
