import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { answerSession, HOUR_MS, scheduleSession } from '@test/factories/team';
import { loseResponse, respondWithError } from '@test/fakes/faultyBackend';
import { pressButton } from '@test/renderApp';
import { fillField, openTeam, setUpTeam } from '@test/teamScreens';

async function openSchedule(playerName, sessionFields) {
  const context = await setUpTeam();
  const { ana, team, getLaterInstant } = context;
  const session =
    sessionFields &&
    (await scheduleSession(ana, team, { startsAt: getLaterInstant(31), ...sessionFields }));
  const { gateways } = await context.renderAs(context[playerName], {
    timeZone: 'Atlantic/Reykjavik',
  });
  await openTeam('Schedule');
  const listSessions = async () => (await ana.send('GET', `/teams/${team.id}/sessions`)).items;
  return { ...context, gateways, session, listSessions };
}

async function selectSessionOption(name) {
  await pressButton(/^Tomorrow/);
  await pressButton('Session options');
  await pressButton(name);
}

describe('a new session', () => {
  test('takes its day, time, repetition and limit from the form', async () => {
    const { listSessions } = await openSchedule('ana');
    await pressButton('New session');
    await fillField('Title', ' Training ');
    await pressButton('Tuesday 20 October 2026', 'radio');
    await pressButton(/Kick-off/);
    fireEvent.press(within(screen.getByLabelText('Hour')).getByText('20'));
    fireEvent.press(within(screen.getByLabelText('Minute')).getByText('30'));
    await pressButton('Done');
    await pressButton(/Repeat weekly/, 'switch');
    await pressButton('Fewer: Weeks');
    await pressButton(/Limit players/, 'switch');

    await pressButton('Schedule 11 sessions');

    await screen.findByText('11 sessions scheduled');
    const sessions = await listSessions();
    expect(sessions).toHaveLength(11);
    expect(sessions[0]).toMatchObject({
      title: 'Training',
      location: null,
      startsAt: '2026-10-20T20:30:00.000Z',
      timeZone: 'Atlantic/Reykjavik',
      playerLimit: 10,
    });
  });

  test('reports a missing title and a time that has passed together', async () => {
    const { clock } = await openSchedule('ana');
    await pressButton('New session');
    await pressButton('Thursday 15 October 2026', 'radio');
    clock.advanceTime(7 * HOUR_MS);

    await pressButton('Schedule session');

    expect(await screen.findByText('Give the session a title.')).toBeOnTheScreen();
    expect(screen.getByText('That time has passed. Pick a later day or time.')).toBeOnTheScreen();
  });

  test('opens the time sheet when only the time is invalid', async () => {
    const { clock } = await openSchedule('ana');
    await pressButton('New session');
    await fillField('Title', 'Training');
    clock.advanceTime(31 * HOUR_MS);

    await pressButton('Schedule session');

    expect(await screen.findByText('Kick-off at 19:00')).toBeOnTheScreen();
  });

  test('a scheduled session leaves no draft', async () => {
    const { network } = await openSchedule('ana');
    await pressButton('New session');
    await fillField('Title', 'Training');
    // The refetched list would otherwise discard the draft by its id.
    network.holdRequest('GET /teams/*/sessions', 'beforeServer');
    await pressButton('Schedule session');

    await pressButton('New session');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('an edited retry after a lost response leaves one session, with the edit', async () => {
    const { network, listSessions } = await openSchedule('ana');
    network.setFault('POST /teams/*/sessions', loseResponse);
    await pressButton('New session');
    await fillField('Title', 'Training');
    await pressButton('Schedule session');
    await screen.findByText(/connection|reach/i);

    network.clearFaults();
    await fillField('Location (optional)', 'Pitch 3');
    await pressButton('Schedule session');

    await screen.findByText('Session scheduled');
    expect(await listSessions()).toMatchObject([{ title: 'Training', location: 'Pitch 3' }]);
  });
});

describe('answering', () => {
  test('a refused answer is reported and not shown as given', async () => {
    const { network } = await openSchedule('ben', {});
    network.setFault('PUT /sessions/*/rsvp', respondWithError(409, 'session_started'));

    await pressButton('Going 0', 'radio');

    await screen.findByText('This session has already started.');
    await waitFor(() => expect(screen.getByRole('radio', { name: 'Going 0' })).not.toBeChecked());
  });

  test('going to a full session shows the waiting position', async () => {
    const { ana, session } = await openSchedule('ben', { playerLimit: 1 });
    await answerSession(ana, session, 'going');

    await pressButton('Going 1', 'radio');

    expect(await screen.findByText('You’re 1st on the waiting list')).toBeOnTheScreen();
  });

  test('giving up a slot that someone waits for asks first', async () => {
    const { ana, ben, session, listSessions } = await openSchedule('ben', { playerLimit: 1 });
    await answerSession(ben, session, 'going');
    await answerSession(ana, session, 'going');
    await screen.findByText('Full · 1 waiting');

    await pressButton('Maybe 0', 'radio');
    await screen.findByText('Give up your place?');
    expect(await listSessions()).toMatchObject([{ viewerWaitingPosition: 1 }]);
    await pressButton('Give up my place');

    expect(await screen.findByRole('radio', { name: 'Maybe 1' })).toBeChecked();
  });

  test('a session that has started takes no answer', async () => {
    const { clock } = await openSchedule('ben', {});
    await screen.findByText('2 yet to answer');
    clock.advanceTime(31 * HOUR_MS);

    await pressButton(/Five-a-side/);

    expect(await screen.findByText('Answers closed at kick-off')).toBeOnTheScreen();
    expect(screen.getByText('Didn’t answer')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('the detail lists who is going and who has not answered', async () => {
    const { ana, session } = await openSchedule('ben', {});
    await answerSession(ana, session, 'going');

    await pressButton(/Five-a-side/);

    expect(within(await screen.findByLabelText('Going')).getByText('Ana')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Yet to answer')).getByText('You')).toBeOnTheScreen();
  });
});

describe('a weekly session', () => {
  test('an edit applies to one week by default and keeps the time zone', async () => {
    const { listSessions } = await openSchedule('ana', { occurrenceCount: 2 });
    await selectSessionOption('Edit session');

    await fillField('Title', 'Cup tie');
    await pressButton('Save changes');

    await screen.findByText('Session updated');
    expect(await listSessions()).toMatchObject([
      { title: 'Cup tie', timeZone: 'Europe/London' },
      { title: 'Five-a-side' },
    ]);
  });

  test('leaving an unsaved edit asks first', async () => {
    await openSchedule('ana', { occurrenceCount: 2 });
    await selectSessionOption('Edit session');
    await fillField('Title', 'Cup tie');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a reopened cancellation applies to one session again', async () => {
    await openSchedule('ana', { occurrenceCount: 2 });
    await selectSessionOption('Cancel session');
    await pressButton(/This and later weeks/, 'radio');
    await pressButton('Keep session');

    await pressButton('Session options');
    await pressButton('Cancel session');

    expect(await screen.findByRole('radio', { name: /This session only/ })).toBeChecked();
  });

  test('a cancellation can include the later weeks', async () => {
    const { listSessions } = await openSchedule('ana', { occurrenceCount: 2 });
    await selectSessionOption('Cancel session');

    await pressButton(/This and later weeks/, 'radio');
    await pressButton('Cancel session');

    await screen.findByText('This session is cancelled');
    expect(await listSessions()).toMatchObject([{ cancelled: true }, { cancelled: true }]);
  });
});
