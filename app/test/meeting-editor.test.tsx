import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EditMeetingScreen } from '@/features/meetings/MeetingEditor';
import { ivo } from './support/records';
import { renderScreen, serve, writesOf } from './support/render';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('the system’s time picker changes the time of a meeting, and leaves its day', async () => {
  const date = new Date(2027, 1, 12, 9, 0).toISOString();
  const meeting = { id: 'm', title: 'Weekly', date, attendees: [ivo], minutes: 'Ship it.' };
  const requests = serve({ 'GET /meetings/m': meeting, 'PATCH /meetings/m': meeting });
  await renderScreen(<EditMeetingScreen route={{ params: { id: 'm' } }} />);
  await press('Time: 09:00');
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.getByTestId('date-picker').props;
  expect([picker.mode, picker.value.getHours()]).toEqual(['time', 9]);
  await act(async () => picker.onValueChange({}, new Date(2001, 0, 15, 23, 45)));
  if (Platform.OS === 'ios') await press('Done');
  await press('Save');
  await waitFor(() =>
    expect(writesOf(requests)).toMatchObject([
      { body: { date: new Date(2027, 1, 12, 23, 45).toISOString(), attendeeIds: ['ivo'] } },
    ]),
  );
});
