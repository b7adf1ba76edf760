import { type } from 'arktype';
import { identifierSchema } from './primitives';

// Every success has a body, so that a client can tell it from a captive portal's 200 or 204.

export const acknowledgementSchema = type({ status: "'ok'" });
export const ACKNOWLEDGEMENT: typeof acknowledgementSchema.infer = { status: 'ok' };

/** Names the record that the server stored. */
export const uploadReceiptSchema = type({ id: identifierSchema });
