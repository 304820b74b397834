import { nanoid } from 'nanoid/non-secure';

/** Row ids never leave the phone, so they must be unique but need not be unpredictable. */
export function createId(): string {
    return nanoid();
}
