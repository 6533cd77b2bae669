import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TodosScreen } from '@/features/todos/TodosScreen';
import { ivo, pageOf } from './support/records';
import { renderScreen, serve, writesOf } from './support/render';

const common = {
  assigneeId: 'noor',
  done: false,
  createdAt: '2027-02-15T09:00:00.000Z',
  actor: ivo,
};
const reportTodo = {
  ...{ ...common, id: 'todo', kind: 'reportApproval', refId: 'report' },
  details: {
    ...{ planId: 'plan', planTitle: 'Renewals, Q1', indicatorName: 'Renewals', unit: 'deals' },
    ...{ target: 10, completed: 0, amount: 5, note: 'Signed on site', attachments: [] },
    ...{ progress: 0, ifApproved: 25, expected: 50, pace: 'atRisk' },
  },
};
const minutesTodo = {
  ...{ ...common, id: 'minutes', kind: 'minutes', refId: 'meeting' },
  details: { title: 'Kick-off', date: common.createdAt, minutes: 'We agreed on targets.' },
};

async function openTodos(todos) {
  let open = todos;
  const decide = () => ((open = []), { progress: 25 });
  const requests = serve({
    'GET /todos': () => pageOf(open, { counts: { reportApproval: 1, minutes: 1 } }),
    'GET /scores/ready': pageOf([]),
    'POST /todos/todo/approve': decide,
    'POST /todos/todo/reject': decide,
  });
  await renderScreen(<TodosScreen />);
  await screen.findByText('Reports · 1');
  return requests;
}
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

test('items are grouped, and minutes are confirmed instead of approved', async () => {
  await openTodos([minutesTodo, reportTodo]);
  expect(screen.getByText('Minutes · 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Reject' })).toHaveLength(1);
});

test('a report shows what approving would do, and leaves once approved', async () => {
  await openTodos([reportTodo]);
  expect(screen.getByText(/0\.0% → 25\.0% if approved/)).toBeOnTheScreen();
  await press('Approve');
  expect(await screen.findByText('Report approved. Progress is 25.0%.')).toBeOnTheScreen();
  expect(await screen.findByText('All clear.')).toBeOnTheScreen();
});

test('rejecting needs a reason, and sends it', async () => {
  const requests = await openTodos([reportTodo]);
  await press('Reject');
  await fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  await press('Reject');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Not signed');
  await press('Reject');
  await screen.findByText('All clear.');
  expect(writesOf(requests)).toMatchObject([
    { line: 'POST /todos/todo/reject', body: { reason: 'Not signed' } },
  ]);
});

test('offline, approving waits for a connection', async () => {
  await openTodos([reportTodo]);
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Reconnect to approve' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
