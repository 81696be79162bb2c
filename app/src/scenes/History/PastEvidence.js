import { capitalize } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useStoredMedia } from '../../recoil/media';
import Gallery from '../Media/Gallery';
import MediaDetails from '../Media/MediaDetails';

const creationsOf = (auditEvents, entity) => auditEvents.filter((auditEvent) => auditEvent.entity === entity && auditEvent.before === null);

// The present rows decide what is sealed, so that going back before the seal does not show the photo.
const PastMedia = ({ caseContext, ids }) => {
  const source = useStoredMedia(caseContext.incident.id);
  const items = source.items.filter(({ id }) => ids.includes(id));
  const open = items.filter(({ sealedAt }) => !sealedAt);
  return (
    <Section title="Photos and videos">
      {(source.error || source.loading) && <LoadState source={source} compact />}
      {open.length > 0 && <Gallery items={open} details={(item, name) => <MediaDetails caseContext={caseContext} item={item} name={name} />} />}
      {items
        .filter(({ sealedAt }) => sealedAt)
        .map(({ id, kind, sha256 }) => (
          <Card key={id} gap={2}>
            <Text bold>{`${capitalize(kind)}, sealed`}</Text>
            <Text variant="caption" tone="muted" selectable>{`SHA-256 ${sha256.match(/.{8}/g).join(' ')}`}</Text>
          </Card>
        ))}
    </Section>
  );
};

/** The photos, videos and notes that a case had after some `auditEvents`. */
const PastEvidence = ({ caseContext, auditEvents }) => {
  const mediaIds = creationsOf(auditEvents, 'media').map(({ entityId }) => entityId);
  const notes = creationsOf(auditEvents, 'note');
  return (
    <>
      {mediaIds.length > 0 && <PastMedia caseContext={caseContext} ids={mediaIds} />}
      {notes.length > 0 && (
        <Section title="Notes">
          {notes.map(({ id, at, after, words }) => (
            <Card key={id} gap={2}>
              <Text variant="caption" tone="muted">
                {[after.amendsId && 'Amendment', words.who, formatDateTime(at, caseContext.site.timeZone)].filter(Boolean).join(' · ')}
              </Text>
              <Text selectable>{after.text}</Text>
            </Card>
          ))}
        </Section>
      )}
    </>
  );
};

export default PastEvidence;
