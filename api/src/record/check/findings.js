import { breaksHistory } from '../alarm.js';
import { missing } from '../log.js';

const LISTED = 50;

const isGap = (fault) => fault?.message === missing(fault?.seq, fault?.end).message;

/** The faults of one organization: the first few in `faults`, and a `count` of all, so that memory stays flat however many there are. */
export class Findings {
  faults = [];
  count = 0;
  broken = false;
  /** The `seq` of the first event that is wrong. */
  firstWrong = Infinity;

  /** `onFault` hears of every fault, listed or not. */
  constructor(onFault) {
    this.onFault = onFault;
  }

  add(fault) {
    this.broken ||= breaksHistory(fault);
    if (breaksHistory(fault)) this.firstWrong = Math.min(this.firstWrong, fault.seq ?? Infinity);
    this.onFault?.(fault);
    const last = this.faults.at(-1);
    if (isGap(fault) && isGap(last) && last.end === fault.seq) {
      this.faults[this.faults.length - 1] = missing(last.seq, fault.end);
      return;
    }
    this.count += 1;
    if (this.faults.length < LISTED) this.faults.push(fault);
  }

  addAll(faults) {
    for (const fault of faults) this.add(fault);
  }

  absorb(other) {
    this.addAll(other.faults);
    this.count += other.count - other.faults.length;
  }
}
