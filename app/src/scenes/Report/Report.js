import { useEffect } from 'react';
import EmptyState from '../../components/EmptyState';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import { saveDraft } from '../../recoil/drafts';
import { useTypeVersion } from '../../recoil/organization';
import ReportForm from './ReportForm';
import TypeList from './TypeList';
import useOpenDraft from './useOpenDraft';

const Report = ({ navigation, route: { params } }) => {
  const { draft, isKept, refused, isFiled, isMissing, source } = useOpenDraft(params.id, params.typeId);
  const type = useTypeVersion(draft?.content.typeId, draft?.content.typeVersion);

  useEffect(() => {
    if (isFiled) navigation.replace('Receipt', { id: params.id });
  }, [isFiled, navigation, params.id]);

  if (draft && type.data) return <ReportForm draft={draft} type={type.data} isKept={isKept} refused={refused} />;

  // Another program may have begun a draft through the API without naming a type.
  const chooseType = ({ id, version }) => saveDraft(draft, { content: { ...draft.content, typeId: id, typeVersion: version } });
  let body = <LoadState source={draft ? type : source} />;
  if (draft && !draft.content.typeId) body = <TypeList onChoose={chooseType} />;
  if (!draft && isMissing) body = <EmptyState icon="file-remove-outline" title="This draft is gone" message="It was deleted or submitted." />;
  return <Screen title="New incident">{body}</Screen>;
};

// The form holds on to its draft, so another id needs a screen of its own.
const KeyedReport = (props) => <Report key={props.route.params.id} {...props} />;

export default KeyedReport;
