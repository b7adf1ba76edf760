import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSampleAssessment } from '../../../test/data/sampleRecords';
import { renderSignedInApp } from '../../../test/renderSignedInApp';

function createForwardBend(id, date, degrees) {
  return createSampleAssessment({
    id,
    createdAt: `${date}T20:00:00.000Z`,
    metrics: [{ rangeId: 'hipFlexion', side: null, degrees }],
  });
}

describe('task list', () => {
  it.each([
    ['2027-01-13', 'Was due Wed, Jan 13'],
    ['2027-01-14', 'Due today'],
    ['2027-01-18', 'Due Mon, Jan 18'],
  ])('labels a task due on %s "%s"', async (dueDate, expectedText) => {
    await renderSignedInApp('/assessments', {
      assessmentTasks: [{ id: 'task1', typeId: 'forwardBendRange', dueDate }],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for an update when the app lacks the requested type', async () => {
    await renderSignedInApp('/assessments', {
      assessmentTasks: [{ id: 'task1', typeId: 'neckRotationRange', dueDate: '2027-01-18' }],
    });

    expect(screen.getByText('Update the app')).toBeOnTheScreen();
  });

  it('marks an assessment that the server lacks as pending', async () => {
    await renderSignedInApp('/assessments', { pendingAssessments: [createSampleAssessment()] });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

describe('result', () => {
  const assessments = [
    createForwardBend('first', '2026-11-23', 74),
    createForwardBend('second', '2026-12-18', 80),
    createForwardBend('third', '2027-01-14', 82),
  ];

  it('compares with the first result, not with the previous one', async () => {
    await renderSignedInApp('/assessment-result/third', { assessments });

    expect(screen.getByText('+8°')).toBeOnTheScreen();
  });

  it('presents the first result as the baseline', async () => {
    await renderSignedInApp('/assessment-result/first', { assessments });

    expect(screen.getByText('This is your baseline')).toBeOnTheScreen();
  });
});
