import type { ProgramItem } from '@fitness/programs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../src/services/Permission';
import { createSampleProgram } from './data/sampleRecords';
import { seedSignedInMember, type MemberSeed } from './data/seedSignedInMember';
import type { FakeServicesOptions } from './fakes/fakeServices';
import { createTestServices } from './fakes/testServices';
import { renderApp } from './renderApp';
import { createScriptedPoseCamera } from './scriptedPose/createScriptedPoseCamera';
import { createScriptedCamera } from './scriptedPose/scriptedCamera';
import type { ScriptedRep } from './scriptedPose/scriptedMember';

/** A screen ignores a tap that follows its opening tap more closely. */
const TAP_INTERVAL_MS = 400;

interface SessionOptions extends MemberSeed {
  items?: Partial<ProgramItem>[];
  url?: string;
  fetch?: FakeServicesOptions['fetch'];
  cameraPermission?: PermissionStatus;
}

/** By default, the program has 10 squats. */
export async function renderSession({
  items,
  url = '/session',
  fetch,
  cameraPermission = 'granted',
  ...seed
}: SessionOptions = {}) {
  const camera = createScriptedCamera();
  const PoseCamera = createScriptedPoseCamera(camera);
  const services = await createTestServices({ PoseCamera, ...(fetch && { fetch }) });
  services.cameraPermission.status = cameraPermission;
  await seedSignedInMember(services, { programs: [createSampleProgram({ items })], ...seed });
  await renderApp({ services, url });
  const advanceClock = (durationMs: number) => act(async () => services.clock.advanceBy(durationMs));
  return {
    services,
    camera,
    getCameraProps: () => screen.UNSAFE_getByType(PoseCamera).props,
    performReps: (reps: number | ScriptedRep[]) => act(async () => camera.performReps(reps, services.clock)),
    advanceClock,
    stopForPain: async () => {
      await pressButton('I feel pain');
      await advanceClock(TAP_INTERVAL_MS);
    },
  };
}

export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function startSession(options?: SessionOptions) {
  const session = await renderSession(options);
  await pressButton('I’m ready');
  await session.advanceClock(TAP_INTERVAL_MS);
  return session;
}
