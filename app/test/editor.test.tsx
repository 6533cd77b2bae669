import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { newPlanValues, valuesOfPlan } from '@/features/editor/plan-form';
import { PlanEditor } from '@/features/editor/PlanEditor';
import { ivo, me, plan } from './support/records';
import { navigation, refusal, renderScreen, serve, writesOf } from './support/render';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text, index = 0) =>
  fireEvent.changeText(screen.getAllByLabelText(label)[index], text);

async function openFilled(answers = {}) {
  const requests = serve({
    'GET /users/noor': { leadersAbove: [ivo] },
    'POST /plans': plan,
    'PATCH /plans/plan': plan,
    'POST /plans/plan/submit': plan,
    ...answers,
  });
  await renderScreen(<PlanEditor initial={newPlanValues(me)} />);
  await type('Title', ' Renewals ');
  await type('What to measure', 'Visits');
  await type('Target', '2,55');
  return requests;
}

async function pickDate(label: RegExp, date: Date) {
  await press(label);
  if (Platform.OS === 'android') {
    await act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    await fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
    await press('Done');
  }
}

test('weights of 60 and 30 show "10 remaining", and Submit sends nothing', async () => {
  const requests = await openFilled();
  await type('Weight', '60');
  await press('Add indicator');
  expect(screen.getAllByLabelText('Weight')[1]).toHaveDisplayValue('40');
  await type('What to measure', 'Deals', 1);
  await type('Target', '4', 1);
  await type('Weight', '30', 1);
  expect(screen.getByText('10 remaining')).toBeOnTheScreen();
  await press('Submit');
  expect(await screen.findByText('Weights must sum to 100: 10 remaining.')).toBeOnTheScreen();
  expect(writesOf(requests)).toEqual([]);
});

test('Submit sends what was typed and picked, as it was understood', async () => {
  const requests = await openFilled();
  expect(screen.getByText('Read as 2.55')).toBeOnTheScreen();
  await pickDate(/^End date/, new Date(2027, 3, 30, 23, 59));
  await fireEvent.press(screen.getByRole('radio', { name: 'People' }));
  await press('Submit');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Plan'));
  expect(writesOf(requests)).toMatchObject([
    {
      line: 'POST /plans',
      body: {
        title: 'Renewals',
        ownerId: 'noor',
        startDate: '2027-02-15',
        endDate: '2027-04-30',
        visibility: 'partial',
        visibleUserIds: ['ivo'],
        indicators: [{ name: 'Visits', target: 2.55, weight: 100 }],
      },
    },
    { line: 'POST /plans/plan/submit' },
  ]);
});

test('a number that could mean two things is told below its indicator, until it is put right', async () => {
  await openFilled();
  await type('Target', '1,234');
  await press('Submit');
  expect(await screen.findByText(/^Target: /)).toBeOnTheScreen();
  await type('Target', '1234');
  await waitFor(() => expect(screen.queryByText(/^Target: /)).toBeNull());
});

test('an end before the start is told at its field', async () => {
  const requests = await openFilled();
  await pickDate(/^End date/, new Date(2027, 1, 14));
  await press('Save draft');
  expect(
    await screen.findByText('The end date cannot be before the start date.'),
  ).toBeOnTheScreen();
  expect(writesOf(requests)).toEqual([]);
});

test('a failed submission keeps the input, and trying again makes no second plan', async () => {
  const requests = await openFilled({
    'POST /plans/plan/submit': refusal(503, 'The server is busy.'),
  });
  await press('Submit');
  expect(await screen.findByText('The server is busy.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(' Renewals ');
  await press('Submit');
  await waitFor(() => expect(writesOf(requests)).toHaveLength(4));
  const [, first, update, second] = writesOf(requests);
  expect(update.line).toBe('PATCH /plans/plan');
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
});

test('an active plan offers only what is still editable', async () => {
  serve({ 'GET /users/noor': { leadersAbove: [] } });
  await renderScreen(<PlanEditor plan={plan} initial={valuesOfPlan(plan)} />);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renewals, Q1');
  expect(screen.queryByLabelText('Weight')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});
