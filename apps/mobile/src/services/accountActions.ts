import { apiRoutes, type TrustedContact } from '@pertinho/shared';
import { createClientError, hasErrorCode } from '../api/apiError';
import { isRideOpen, selectRide } from '../store/rideSelectors';
import type { ClientContext } from './clientContext';
import type { RetryingTask } from './retryingTask';
import type { AccountActions } from './types';

export function createAccountActions(
  { store, api, session }: ClientContext,
  stateSync: RetryingTask,
): AccountActions {
  const setContacts = (trustedContacts: TrustedContact[]) => store.setState({ trustedContacts });

  function assertOutboxEmpty(): void {
    if (store.getState().outbox.length > 0) throw createClientError('OUTBOX_NOT_EMPTY');
  }

  return {
    async signIn(body) {
      const { user, ...tokens } = await api.callRoute(apiRoutes.verifyCode, { body });
      await session.start(tokens, user);
      // The code is used up, so a failed load waits on the loading screen for its retry.
      if (!(await stateSync.runNow()) && store.getState().accessToken) {
        store.setState({ sessionStatus: 'loading' });
      }
    },

    async signOut() {
      const state = store.getState();
      const ride = selectRide(state);
      if (ride && isRideOpen(ride, state.user?.role)) {
        throw createClientError('SIGN_OUT_RIDE_ACTIVE');
      }
      assertOutboxEmpty();
      await api.callRoute(apiRoutes.signOut).catch((error) => {
        // With no network the phone still deletes the tokens, which exist nowhere else.
        if (hasErrorCode(error, 'RIDE_ACTIVE')) throw error;
      });
      await session.end();
    },

    async deleteAccount() {
      assertOutboxEmpty();
      await api.callRoute(apiRoutes.deleteAccount);
      await session.end();
    },

    async registerUser(body) {
      try {
        const user = await api.callRoute(apiRoutes.registerUser, { body });
        await session.openQueues(user);
        store.setState({ user });
      } finally {
        // This also finds the account if the response was lost.
        void stateSync.runNow();
      }
    },

    async updateProfile(body) {
      store.setState({ user: await api.callRoute(apiRoutes.updateProfile, { body }) });
      // A driver's new name or photo needs approval again.
      void stateSync.runNow();
    },

    async submitDriverApplication(body) {
      const driverProfile = await api.callRoute(apiRoutes.submitDriverApplication, { body });
      store.setState(({ user }) => ({
        driverProfile,
        user: user && { ...user, photoUrl: driverProfile.facePhoto.url },
      }));
    },

    async addTrustedContact(body) {
      setContacts(await api.callRoute(apiRoutes.addTrustedContact, { body }));
    },

    async updateTrustedContact(contactId, body) {
      const params = { contactId };
      setContacts(await api.callRoute(apiRoutes.updateTrustedContact, { params, body }));
    },

    async deleteTrustedContact(contactId) {
      setContacts(await api.callRoute(apiRoutes.deleteTrustedContact, { params: { contactId } }));
    },
  };
}
