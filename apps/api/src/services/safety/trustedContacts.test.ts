import { apiRoutes } from '@pertinho/shared';
import { describe, expect, it } from 'vitest';
import { addContact } from '../../../test/accountFlows';
import { callApi } from '../../../test/apiClient';
import { startTestServer } from '../../../test/testServer';
import { createDriver, createPassenger } from '../../../test/userFactories';
import { listTrustedContacts } from '../../database/repositories/trustedContacts';

async function createPassengerWithContact() {
  const server = await startTestServer();
  const passenger = await createPassenger(server);
  const contact = (await addContact(passenger)).body[0]!;
  return { server, passenger, contact, params: { contactId: contact.id } };
}

describe('trusted contacts', () => {
  it('adds a contact with its phone normalised', async () => {
    const driver = await createDriver(await startTestServer());

    const response = await addContact(driver, '(61) 98888-0001', 'Mãe');

    expect(response.body).toMatchObject([{ name: 'Mãe', phone: '+5561988880001' }]);
  });

  it('accepts three of six concurrent contacts', async () => {
    const passenger = await createPassenger(await startTestServer());

    const responses = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((digit) => addContact(passenger, `+556198888000${digit}`)),
    );

    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(Array(3).fill('CONTACT_LIMIT_REACHED'));
  });

  it('refuses a number that is already a contact', async () => {
    const { passenger, contact } = await createPassengerWithContact();

    const response = await addContact(passenger, contact.phone, 'Outro nome');

    expect(response.body.error.code).toBe('CONTACT_DUPLICATE');
  });

  it("refuses the user's own number", async () => {
    const passenger = await createPassenger(await startTestServer());

    const response = await addContact(passenger, passenger.phone);

    expect(response.body.error.code).toBe('CONTACT_OWN_PHONE');
  });

  it('renames a contact', async () => {
    const { passenger, contact, params } = await createPassengerWithContact();
    const body = { name: 'Neuza', phone: contact.phone };

    const response = await callApi(passenger, apiRoutes.updateTrustedContact, { params, body });

    expect(response.body).toEqual([{ id: contact.id, ...body }]);
  });

  it("refuses an edit to another contact's number", async () => {
    const { passenger, params } = await createPassengerWithContact();
    const body = { name: 'Neuza', phone: '+5561988880002' };
    await addContact(passenger, body.phone);

    const response = await callApi(passenger, apiRoutes.updateTrustedContact, { params, body });

    expect(response.body.error.code).toBe('CONTACT_DUPLICATE');
  });

  it('deletes a contact', async () => {
    const { passenger, params } = await createPassengerWithContact();

    const response = await callApi(passenger, apiRoutes.deleteTrustedContact, { params });

    expect(response.body).toEqual([]);
  });

  it("does not delete another user's contact", async () => {
    const { server, passenger, contact, params } = await createPassengerWithContact();

    await callApi(await createPassenger(server), apiRoutes.deleteTrustedContact, { params });

    expect(await listTrustedContacts(server.context.pool, passenger.id)).toEqual([contact]);
  });
});
