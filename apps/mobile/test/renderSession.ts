import type { ProgramItem } from '@fitness/programs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { PermissionStatus } from '../src/services/Permission';
import { createSampleProgram } from './data/sampleRecords';
import { seedSignedInMember, type MemberSeed } from './data/seedSignedInMember';
import { createTestServices } from './fakes/testServices';
import { renderApp } from './renderApp';
import { createScriptedPoseCamera } from './scriptedPose/createScriptedPoseCamera';
import { createScriptedCamera } from './scriptedPose/scriptedCamera';
import type { ScriptedRep } from './scriptedPose/scriptedMember';

interface SessionOptions extends MemberSeed {
  items?: Partial<ProgramItem>[];
  url?: string;
  cameraPermission?: PermissionStatus;
}

/** By default, the program has 10 squats. */
export async function renderSession({
  items,
  url = '/session',
  cameraPermission = 'granted',
  ...seed
}: SessionOptions = {}) {
  const camera = createScriptedCamera();
  const PoseCamera = createScriptedPoseCamera(camera);
  const services = await createTestServices({ PoseCamera });
  services.cameraPermission.status = cameraPermission;
  await seedSignedInMember(services, { programs: [createSampleProgram({ items })], ...seed });
  await renderApp({ services, url });
  return {
    services,
    camera,
    getCameraProps: () => screen.UNSAFE_getByType(PoseCamera).props,
    performReps: (reps: number | ScriptedRep[]) => act(async () => camera.performReps(reps, services.clock)),
    advanceClock: (durationMs: number) => act(async () => services.clock.advanceBy(durationMs)),
  };
}

export async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function startSession(options?: SessionOptions) {
  const session = await renderSession(options);
  await pressButton('I’m ready');
  return session;
}
