import type { TrustedContact } from '@pertinho/shared';
import { screen } from '@testing-library/react-native';
import { createTrustedContact } from '../../../test/fixtures';
import { fillField, openDrawerRow, pressButton, renderApp } from '../../../test/renderApp';

async function renderContacts(trustedContacts: TrustedContact[]) {
  const app = await renderApp({ state: { trustedContacts } });
  await openDrawerRow('Trusted contacts');
  return app;
}

async function addContact(name: string, phone: string) {
  await pressButton('Add contact');
  await fillField('Name', name);
  await fillField('Mobile number', phone);
  await pressButton('Save');
}

it('lists a contact after it is added', async () => {
  const { api } = await renderContacts([]);
  api.setHandler('addTrustedContact', ({ body }) => [createTrustedContact(body)]);

  await addContact('Paulo Lima', '64977771111');

  expect(await screen.findByRole('button', { name: 'Edit Paulo Lima' })).toBeOnTheScreen();
  expect(screen.getByText('(64) 97777-1111')).toBeOnTheScreen();
});

it('shows an error under each invalid field', async () => {
  await renderContacts([]);

  await addContact('P', '977771111');

  expect(await screen.findByRole('alert', { name: /at least 2 letters/ })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'The area code is missing.' })).toBeOnTheScreen();
});

it('keeps the form open when the number is refused', async () => {
  const { api } = await renderContacts([]);
  api.setError('addTrustedContact', { code: 'CONTACT_OWN_PHONE', message: 'Your own number.' });

  await addContact('Paulo Lima', '64999990000');

  await screen.findByRole('alert', { name: 'Your own number.' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paulo Lima');
});

it('saves an edited contact', async () => {
  const contact = createTrustedContact();
  const { api } = await renderContacts([contact]);
  api.setHandler('updateTrustedContact', ({ body }) => [{ ...contact, ...body }]);
  await pressButton('Edit Lúcia Alves');
  await fillField('Name', 'Mãe');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit Mãe' });
  expect(api.getCalls('updateTrustedContact')).toEqual([
    { params: { contactId: contact.id }, body: { name: 'Mãe', phone: contact.phone } },
  ]);
});

it('deletes a contact after a confirmation', async () => {
  const contact = createTrustedContact();
  const { api } = await renderContacts([contact]);
  api.setResponse('deleteTrustedContact', []);
  await pressButton('Delete Lúcia Alves');

  await pressButton('Delete contact');

  await screen.findByRole('heading', { name: 'No contacts yet' });
  expect(api.getCalls('deleteTrustedContact')).toEqual([{ params: { contactId: contact.id } }]);
});

it('offers no fourth contact', async () => {
  await renderContacts([createTrustedContact(), createTrustedContact(), createTrustedContact()]);

  await screen.findByRole('heading', { name: '3 of 3 contacts' });
  expect(screen.queryByRole('button', { name: 'Add contact' })).not.toBeOnTheScreen();
});
