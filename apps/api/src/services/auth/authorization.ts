import type { AccessRule, PartyRole } from '@pertinho/shared';
import type { Caller } from '../../database/repositories/callers';
import { ForbiddenError } from '../../errors/appErrors';

/** A passenger or a driver. Both always have a city. */
export interface PartyCaller extends Caller {
  role: PartyRole;
  cityId: string;
}

/** The caller that a handler receives once `Rule` has been enforced. */
export type AuthorizedCaller<Rule extends AccessRule> = Rule['access'] extends 'public'
  ? undefined
  : Rule['access'] extends readonly PartyRole[]
    ? PartyCaller
    : Caller;

export function authorizeCaller(caller: Caller, rule: AccessRule): void {
  if (typeof rule.access !== 'string' && !rule.access.some((role) => role === caller.role)) {
    throw new ForbiddenError();
  }
  if (caller.isSuspended && !rule.allowsSuspended) throw new ForbiddenError('ACCOUNT_SUSPENDED');
}
