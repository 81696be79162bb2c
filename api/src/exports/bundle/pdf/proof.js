import { fingerprintOf } from '#rules/proof/note';
import { hashOfEvent } from '../../../record/log.js';
import { BREAKS } from '../format.js';
import { entry, fact, paragraph, remark, section, small, strong, warning } from './blocks.js';

export const alterations = ({ altered }) =>
  altered.map((seq) =>
    paragraph(warning(`Take note: event ${seq} rests on values that were changed outside the record. The record does not vouch for them.`))
  );

export const history = (gathered) =>
  section(
    'History',
    gathered.history.map(({ words: { sentence, details, who, device, clocks }, ...event }) =>
      entry(
        [strong(who), small(gathered.when(event.at)), small(device)],
        strong(sentence),
        ...details,
        ...clocks.map(remark),
        small(`Event ${event.seq} · ${hashOfEvent(event).toString('hex')}`)
      )
    )
  );

export const proof = ({ incident, key, checkpoint, events, breaks, when }) =>
  section('How to know that nothing was altered', [
    paragraph(
      'Every change to this case was added to a log that can only grow, and that the organization signs as it grows. ' +
        `This document was made from that log. It came in a bundle with the ${events.length} events that it rests on, ` +
        'those added while it was made (the export itself is one), ' +
        'the proof that each is in the signed log, the original photos and videos, and a signed list of all these files. ' +
        'A printed or separate copy proves nothing by itself: check the bundle.'
    ),
    fact(
      'To check',
      `sims verify case-${incident.number}.zip --key KEY`,
      small('This needs no server. Get KEY from the organization itself, since a forger could print any key here.')
    ),
    fact('Fingerprint of the key', fingerprintOf(key), small(key)),
    fact('Signed log when this was made', `${checkpoint.size} events`, small(`Root hash ${Buffer.from(checkpoint.root).toString('base64')}`)),
    ...breaks.map(({ seq, at, action }) => fact('Take note', warning(`The organization's log ${BREAKS[action]} on ${when(at)} (event ${seq}).`))),
    paragraph(small('A character that the fonts of this document lack is shown as its Unicode code point, in square brackets.')),
  ]);
