import type { Phone } from '../support/Phone';
import { finishSession, startSession } from './sessionSteps';

/** Performs the only open assessment task and returns to the Assessments tab. */
export async function completeAssessment(phone: Phone) {
  await phone.openTab('Assessments');
  await startSession(phone, 'Start re-check');
  await finishSession(phone);
  await phone.tapButton('Done');
}

export async function openSyncLog(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton(/^Sync log/);
}

export async function corruptDatabase(phone: Phone) {
  await phone.page.evaluate(() => window.preview.services.databaseFile.writeBytes(new Uint8Array(8192).fill(0x5a)));
}

/** Corrupts each journal file whose name contains `namePart`. */
export async function corruptJournalFiles(phone: Phone, namePart: string) {
  await phone.page.evaluate((value) => {
    const { journalFiles } = window.preview.services;
    for (const fileName of journalFiles.listFileNames()) {
      if (fileName.includes(value)) journalFiles.writeFile(fileName, 'garbage');
    }
  }, namePart);
}
