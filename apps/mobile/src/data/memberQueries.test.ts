import { expect, it } from 'vitest';
import { launchSeededApp } from '../../test/data/launchSeededApp';
import { createSampleAssessment, createSampleProgram, createSampleSession } from '../../test/data/sampleRecords';

const SESSIONS = ['12', '10', '13', '11'].map((day) => createSampleSession({ id: day, programDate: `2027-01-${day}` }));

it('lists the sessions of a date range, oldest first', async () => {
  const { member } = await launchSeededApp({ sessions: SESSIONS });

  const sessions = member.listSessions({ startDate: '2027-01-11', endDate: '2027-01-12' });

  expect(sessions.map(({ id }) => id)).toEqual(['11', '12']);
});

it('pages through sessions, newest first', async () => {
  const { member } = await launchSeededApp({ sessions: SESSIONS });

  expect(member.listRecentSessions(2, 1).map(({ id }) => id)).toEqual(['12', '11']);
});

it('loads only the program versions that apply from the start of the range', async () => {
  const programs = ['04', '06', '12'].map((day, index) =>
    createSampleProgram({ version: index + 1, activeFrom: `2027-01-${day}` }),
  );
  const { member } = await launchSeededApp({ programs });

  const history = member.getHistory({ startDate: '2027-01-11', endDate: '2027-01-11' });

  expect(history.programs.map(({ version }) => version)).toEqual([2, 3]);
});

it('closes a task as soon as its assessment is saved', async () => {
  const assessmentTasks = ['task1', 'task2'].map((id) => ({ id, typeId: 'forwardBendRange', dueDate: '2027-01-18' }));
  const { member } = await launchSeededApp({ assessmentTasks });

  member.saveAssessment(createSampleAssessment({ taskId: 'task1' }));

  expect(member.listOpenTasks()).toMatchObject([{ id: 'task2' }]);
});
