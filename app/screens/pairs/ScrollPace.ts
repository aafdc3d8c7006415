/** FlashList draws twice this many pixels beyond the screen: 840 ahead and 360 behind. */
export const DRAW_DISTANCE = 600;
/** About a row, and less than is drawn behind. */
const STEP = 240;
/** So far past the last drawing, the screen is about to show a gap. */
const NEAR_THE_EDGE = 720;
/** FlashList takes its direction from its last five reports. */
const REPORTS_TO_TURN = 5;

export type Urgency = 'now' | 'soon';

/** Decides which of a scroll's offsets FlashList hears of. Told of each, it draws once as a row leaves and again as one enters. */
export class ScrollPace {
  /** The reported offset that has reached the page. */
  drawn = 0;
  private reported = 0;
  private offset = 0;
  private heading = 0;
  private sinceTurn = 0;

  /** Gives nothing if this offset is not worth reporting. */
  moveTo(offset: number): Urgency | undefined {
    const heading = Math.sign(offset - this.offset);
    this.sinceTurn = heading === -this.heading || this.heading === 0 ? 0 : this.sinceTurn + 1;
    this.heading = heading || this.heading;
    this.offset = offset;

    if (Math.abs(offset - this.drawn) >= NEAR_THE_EDGE) return this.report('now');
    const stepped = this.reported === this.drawn && Math.abs(offset - this.reported) >= STEP;
    return stepped || this.sinceTurn < REPORTS_TO_TURN ? this.report('soon') : undefined;
  }

  restAt(offset: number): Urgency | undefined {
    this.offset = offset;
    return offset === this.reported ? undefined : this.report('soon');
  }

  private report(urgency: Urgency): Urgency {
    this.reported = this.offset;
    return urgency;
  }
}
