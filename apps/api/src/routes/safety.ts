import { apiRoutes } from '@pertinho/shared';
import type { AppContext } from '../context';
import { raiseEmergency, stopEmergencyLinks } from '../services/safety/emergencies';
import { addContact, editContact, removeContact } from '../services/safety/trustedContacts';
import type { MountRoute } from './contractRouter';

export function mountSafetyRoutes(mountRoute: MountRoute, context: AppContext): void {
  mountRoute(apiRoutes.raiseEmergency, ({ caller, body }) => raiseEmergency(context, caller, body));
  mountRoute(apiRoutes.stopEmergencyLinks, ({ caller }) =>
    stopEmergencyLinks(context, caller.userId),
  );
  mountRoute(apiRoutes.addTrustedContact, ({ caller, body }) =>
    addContact(context, caller.userId, body),
  );
  mountRoute(apiRoutes.updateTrustedContact, ({ caller, params, body }) =>
    editContact(context, caller.userId, { id: params.contactId, ...body }),
  );
  mountRoute(apiRoutes.deleteTrustedContact, ({ caller, params }) =>
    removeContact(context, caller.userId, params.contactId),
  );
}
