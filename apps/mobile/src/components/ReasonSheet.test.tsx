import { render, screen } from '@testing-library/react-native';
import { pressBackButton } from '../../test/backButton';
import { fillField, pressButton, pressControl } from '../../test/renderApp';
import { ScreenWrapper } from '../../test/ScreenWrapper';
import { ReasonSheet } from './ReasonSheet';

const REASONS = [
  { value: 'late', label: 'Driver is late' },
  { value: 'other', label: 'Another reason' },
];

function renderReasonSheet() {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  render(<ReasonSheet title="Why?" reasons={REASONS} submitLabel="Submit" {...handlers} />, {
    wrapper: ScreenWrapper,
  });
  return handlers;
}

it('cannot be submitted without a reason', () => {
  renderReasonSheet();

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('submits a preset reason with its label', async () => {
  const { onSubmit } = renderReasonSheet();
  await pressControl('radio', 'Driver is late');

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({ reason: 'late', text: 'Driver is late' });
});

it('submits another reason with its comment', async () => {
  const { onSubmit } = renderReasonSheet();
  await pressControl('radio', 'Another reason');
  await fillField('Describe the reason', ' Flat tyre ');

  await pressButton('Submit');

  expect(onSubmit).toHaveBeenCalledWith({
    reason: 'other',
    comment: 'Flat tyre',
    text: 'Flat tyre',
  });
});

it('requires the comment of another reason', async () => {
  renderReasonSheet();
  await pressControl('radio', 'Another reason');

  await pressButton('Submit');

  expect(await screen.findByRole('alert', { name: 'Fill in this field.' })).toBeOnTheScreen();
});

it('stays open when the submission fails', async () => {
  const { onSubmit, onClose } = renderReasonSheet();
  onSubmit.mockRejectedValue(new Error('Simulated failure'));
  await pressControl('radio', 'Driver is late');

  await pressButton('Submit');

  await screen.findByRole('alert');
  expect(onClose).not.toHaveBeenCalled();
});

it("closes on Android's back button", () => {
  const { onClose } = renderReasonSheet();

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});
