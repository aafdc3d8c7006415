import type { PaymentService } from '../services/payment/PaymentService';
import type { PushSender } from '../services/push/PushSender';
import type { Clock } from '../utils/Clock';

/** Stand-ins for the outside world, given by tests and the demo. `serve` gives none. */
export interface Overrides {
  clock?: Clock;
  push?: (local: PushSender) => PushSender;
  payment?: (local: PaymentService) => PaymentService;
}
