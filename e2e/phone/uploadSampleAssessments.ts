import { createSampleAssessment } from '../../apps/server/test/support/sampleRecords';

function createRotationMetrics(leftDegrees, rightDegrees) {
  return [
    { rangeId: 'internalRotation', side: 'left', degrees: leftDegrees },
    { rangeId: 'internalRotation', side: 'right', degrees: rightDegrees },
    { rangeId: 'externalRotation', side: 'left', degrees: leftDegrees + 7 },
    { rangeId: 'externalRotation', side: 'right', degrees: rightDegrees + 5 },
  ];
}

export async function uploadSampleAssessments(server, { headers }) {
  const assessments = [
    ['2026-11-23', 'seatedHipRotationRange', createRotationMetrics(26, 35)],
    ['2026-12-18', 'seatedHipRotationRange', createRotationMetrics(30, 36)],
    ['2027-01-13', 'forwardBendRange', [{ rangeId: 'hipFlexion', side: null, degrees: 104 }]],
    ['2027-01-14', 'seatedHipRotationRange', createRotationMetrics(34, 38)],
  ].map(([date, typeId, metrics]) => createSampleAssessment({ createdAt: `${date}T20:00:00.000Z`, typeId, metrics }));
  for (const payload of assessments)
    await server.server.inject({ method: 'POST', url: '/assessments', headers, payload });
}
