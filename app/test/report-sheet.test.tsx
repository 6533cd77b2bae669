import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ReportSheet } from '@/features/reports/ReportSheet';
import { plan } from './support/records';
import { refusal, renderScreen, serve, writesOf } from './support/render';

const amountField = () => screen.getByLabelText('Amount in this batch');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function openSheet(amount: string, answer: unknown = { id: 'report' }) {
  const requests = serve({ 'POST /plans/plan/reports': answer });
  const onClose = jest.fn();
  await renderScreen(<ReportSheet plan={plan} onClose={onClose} />);
  await fireEvent.changeText(amountField(), amount);
  return { requests, onClose };
}

test('"2,55" is shown and sent as 2.55, for the chosen indicator', async () => {
  const { requests, onClose } = await openSheet(' 2,55 ');
  await fireEvent.press(screen.getByRole('radio', { name: 'New accounts' }));
  expect(screen.getByText('Adds 2.55 deals once approved.')).toBeOnTheScreen();
  await press('Send report');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(writesOf(requests)).toMatchObject([{ body: { planIndicatorId: 'b', amount: 2.55 } }]);
});

test.each([
  ['', 'Enter a number.'],
  ['0', 'Enter a number above 0.'],
  ['1,250', '“1,250” could mean 1250 or 1.250. Type one of those.'],
  ['1.2345', 'Use at most 3 decimals.'],
  ['5 deals', 'Use only digits and one decimal mark, such as 12.5.'],
])('%j is refused at the field', async (amount, message) => {
  const { requests } = await openSheet(amount);
  await press('Send report');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(writesOf(requests)).toEqual([]);
});

test('a refused report shows why, and keeps what was typed', async () => {
  const { onClose } = await openSheet('5', refusal(409, 'This plan has closed.'));
  await press('Send report');
  expect(await screen.findByText('This plan has closed.')).toBeOnTheScreen();
  expect(amountField()).toHaveDisplayValue('5');
  expect(onClose).not.toHaveBeenCalled();
});

test('closing asks before typed input is lost', async () => {
  const { onClose } = await openSheet('5');
  await press('Close');
  await press('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  await press('Close');
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
});
