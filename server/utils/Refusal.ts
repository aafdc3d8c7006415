export interface RefusalDetails {
  /** A message for each field at fault, by the field's name in the request. */
  fields?: Record<string, string>;
  order_id?: string;
}

/** A request that is turned down, with a message fit to show a parent. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {}
  ) {
    super(message);
  }
}

export const badField = (field: string, message: string, code = 'bad_input'): Refusal =>
  new Refusal(400, code, message, { fields: { [field]: message } });
export const notAllowed = (message: string, code = 'not_allowed'): Refusal => new Refusal(403, code, message);
export const notFound = (thing: string): Refusal => new Refusal(404, 'not_found', `We couldn't find that ${thing}.`);
export const wrongState = (code: string, message: string, details?: RefusalDetails): Refusal => new Refusal(409, code, message, details);
