import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { freeName } from '#rules/editing/lists';
import ConfirmSheet from '../../components/ConfirmSheet';
import LinkRow from '../../components/LinkRow';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import { beginCopy, discardCopy, keepCopy, publishVersion } from '../../recoil/editing';
import ExportRows from './form/ExportRows';
import NameSheet from './NameSheet';

const ARCHIVE = {
  verb: 'Archive',
  icon: 'archive-outline',
  effect: 'It is no longer offered for new reports. Its cases and drafts go on as before.',
};
const UNARCHIVE = { verb: 'Bring back', icon: 'archive-arrow-up-outline', effect: 'It is offered for new reports again.' };

// Archiving is a version of its own. Unpublished edits stay unpublished, and carry on from it.
const toggleArchived = async ({ kind, id, published, value, contentOf, isEdited, isStale }) => {
  const archived = !published.archived;
  const saved = await publishVersion({ kind, id, base: published, value: { ...contentOf(published), archived } });
  if (isEdited && !isStale) keepCopy({ kind, id, base: saved, value: { ...value, archived } });
};

const MoreSheet = ({ builder, onClose }) => {
  const { kind, id, value, published, isEdited } = builder;
  const navigation = useNavigation();
  const [step, setStep] = useState(null);
  const archiving = published?.archived ? UNARCHIVE : ARCHIVE;

  if (step === 'duplicate') {
    const taken = builder[`${kind}s`].map((entry) => entry.value.name);
    const duplicate = (name) => navigation.replace(builder.screen, { id: beginCopy(kind, builder.contentOf({ ...value, name, archived: false })) });
    return <NameSheet title={`Duplicate this ${kind}`} taken={taken} initial={freeName(value.name, taken)} onName={duplicate} onClose={onClose} />;
  }
  if (step === 'archive') {
    const { verb, effect } = archiving;
    return (
      <ConfirmSheet title={`${verb} this type?`} message={effect} submitLabel={verb} onConfirm={() => toggleArchived(builder)} onClose={onClose} />
    );
  }
  if (step === 'discard') {
    const discard = () => {
      if (builder.base) return builder.edit(() => builder.contentOf(builder.base));
      if (!published) navigation.goBack();
      discardCopy(id);
    };
    const message = published ? `You go back to version ${published.version}.` : `This ${kind} was never published, so all of it goes.`;
    return <ConfirmSheet danger title="Discard your edits?" message={message} submitLabel="Discard" onConfirm={discard} onClose={onClose} />;
  }

  const showVersions = () => {
    onClose();
    navigation.push('Versions', { id });
  };

  return (
    <Sheet title={value.name} onClose={onClose}>
      <Stack>
        {published && <LinkRow icon="history" label="Versions" detail="See or restore an earlier one" onPress={showVersions} />}
        <LinkRow icon="content-copy" label="Duplicate" detail={`Start a new ${kind} from this one`} onPress={() => setStep('duplicate')} />
        {builder.workflow && <ExportRows builder={builder} onExported={onClose} />}
        {kind === 'type' && published && (
          <LinkRow icon={archiving.icon} label={archiving.verb} detail={archiving.effect} onPress={() => setStep('archive')} />
        )}
        {isEdited && <LinkRow icon="undo-variant" label="Discard edits" onPress={() => setStep('discard')} />}
      </Stack>
    </Sheet>
  );
};

export default MoreSheet;
