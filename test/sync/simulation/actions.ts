import { randomUUID } from 'node:crypto';
import { selectMaxes } from '@muster/mobile/features/maxes/selectors';
import { selectLogs } from '@muster/mobile/sync/selectors';
import { deleteRecords, saveLog, saveProfile, saveRecords } from '@muster/mobile/sync/writes';
import { createLogContent, createMax } from '../../support/records';
import { expireAccessToken } from '../../support/transport';

const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;
/** Each phone changes its own field, so that the final value is known. */
const PROFILE_FIELDS = ['weightKg', 'heightCm'];

/** Everything that a phone called saved. A log version is identified by its unique `notes`. */
export function createLedger() {
  return { versions: [], maxIds: new Set(), profile: {} };
}

const pickItem = (items, choice: number) => items[choice % items.length];

async function saveVersion({ phone, ledger }, log, isDeleted = false) {
  if (!log) return;
  const notes = randomUUID();
  const parentNotes = log.versions.map((version) => version.notes);
  const isSaved = await phone.dispatch(
    saveLog(log.id, createLogContent({ notes, isDeleted }), log.versionIds),
  );
  if (isSaved) ledger.versions.push({ logId: log.id, notes, parentNotes, isDeleted });
}

function pickEditableLog({ phone, choice }) {
  const editableLogs = phone.select(selectLogs).filter((log) => log.versions);
  return pickItem(editableLogs, choice);
}

export const ACTIONS = {
  addLog: (context) => saveVersion(context, { id: randomUUID(), versions: [], versionIds: [] }),
  editLog: (context) => saveVersion(context, pickEditableLog(context)),
  deleteLog: (context) => saveVersion(context, pickEditableLog(context), true),

  async addMax({ phone, ledger }) {
    const max = createMax();
    if (await phone.dispatch(saveRecords('maxes', [max]))) ledger.maxIds.add(max.id);
  },
  async deleteMax({ phone, ledger, choice }) {
    const max = pickItem(phone.select(selectMaxes), choice);
    if (max && (await phone.dispatch(deleteRecords('maxes', [max.id]))))
      ledger.maxIds.delete(max.id);
  },
  async changeProfile({ phone, phoneIndex, ledger, choice }) {
    const changes = { [PROFILE_FIELDS[phoneIndex]]: 100 + choice };
    if (await phone.dispatch(saveProfile(changes))) Object.assign(ledger.profile, changes);
  },

  synchronize: ({ phone }) => phone.synchronize(),
  relaunch: ({ phone }) => phone.relaunch(),
  expireToken: ({ phone }) => expireAccessToken(phone),
  deliverDelayedRequest: ({ network }) => network.deliverDelayedRequests(1),
  skewClock({ phone, choice }) {
    phone.ports.getCurrentTime = () => new Date(Date.now() + (choice - 50) * MS_PER_WEEK);
    phone.emit('foreground');
  },
};
